import { View } from 'react-native';
import { useLargeText, useLook } from '../../Theme';
import { useAnnouncement } from '../Announcement/announce';
import Button from '../Button/Button';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import useStyles from './BannerStyles';
import toneIcons from './toneIcons';

export default function Banner({
  tone = 'primary',
  title,
  message,
  icon,
  action,
  onDismiss,
  quiet,
  children,
}) {
  const { tones } = useLook();
  const styles = useStyles();
  const stacked = useLargeText();
  useAnnouncement(!quiet && title, !quiet && message);
  return (
    <View style={[styles.banner, !stacked && styles.inLine, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon ?? toneIcons[tone]} tone={tone} />
      <View style={[styles.body, !stacked && styles.beside]}>
        <View accessible role={quiet ? undefined : 'alert'}>
          {title ? (
            <Text bold tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
        {children}
        {(action || onDismiss) && (
          <View style={styles.actions}>
            {action && <Button compact kind="plain" style={styles.action} {...action} />}
            {onDismiss && (
              <Button
                compact
                kind="plain"
                style={styles.action}
                title="Dismiss"
                onPress={onDismiss}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
