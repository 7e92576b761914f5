import { View } from 'react-native';
import { useLargeText } from '../../Theme';
import Button from '../Button/Button';
import IconDisc from '../IconDisc/IconDisc';
import Text from '../Text/Text';
import useStyles from './MessageStyles';

export default function Message({ icon, title, message, tone, action, children }) {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <View style={styles.message}>
      <IconDisc icon={icon} tone={tone} size={largeText ? 80 : 120} />
      <View style={styles.column}>
        <Text heading variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(children || action) && (
        <View style={styles.column}>
          {children}
          {action && <Button {...action} />}
        </View>
      )}
    </View>
  );
}
