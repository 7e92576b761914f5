import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../../Components';
import { useLargeText } from '../../../../Theme';
import useStyles from './EventCardStyles';

function CardTitle({ event, times }) {
  const styles = useStyles();
  const hasRoom = !useLargeText();
  const { day, month } = times.leaf(event.startAt);
  const toned = (tone) => (event.cancelled ? 'secondary' : tone);

  return (
    <View style={styles.line}>
      {hasRoom && (
        <View aria-hidden style={styles.leaf}>
          <Text variant="subtitle" tone={toned('primary')}>
            {day}
          </Text>
          <Text variant="caption" tone={toned('primary')} style={styles.leafMonth}>
            {month}
          </Text>
        </View>
      )}
      <View style={styles.words}>
        <Text variant="lead" tone={toned('default')}>
          {event.title}
        </Text>
        <Text variant="caption" tone={toned('default')}>
          {times.dateTime(event.startAt)}
        </Text>
      </View>
      {hasRoom && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </View>
  );
}

export default memo(CardTitle);
