import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLook } from '../../Theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import useStyles from './FactStyles';

function Fact({ icon, tone = 'secondary', children, ...rest }) {
  const { type, growth } = useLook();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const firstLine = type.caption.lineHeight * Math.min(fontScale, growth.caption);
  return (
    <View style={styles.fact} {...rest}>
      <View style={[styles.icon, { minHeight: firstLine }]}>
        <Icon name={icon} size={18} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

export default memo(Fact);
