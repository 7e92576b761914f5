import { View } from 'react-native';
import { useLargeText } from '../../Theme';
import Icon from '../Icon/Icon';
import IconDisc from '../IconDisc/IconDisc';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import useStyles from './RowStyles';

function RowContent({ title, subtitle, icon, leading, tone, children }) {
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <View style={stacked ? styles.stacked : styles.inLine}>
      {leading}
      {icon && !stacked && <IconDisc icon={icon} tone={tone} size={40} />}
      <View style={stacked ? styles.wordsStacked : styles.wordsInLine}>
        <Text bold tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.extras}>{children}</View> : null}
      </View>
    </View>
  );
}

export default function Row({ onPress, chevron = true, disabled, ...content }) {
  const styles = useStyles();
  const largeText = useLargeText();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, disabled && styles.disabled]}
    >
      {/* Large text needs the chevron's room, so the title's colour invites the press. */}
      <RowContent tone={largeText ? 'primary' : undefined} {...content} />
      {chevron && !largeText && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </Touchable>
  );
}
