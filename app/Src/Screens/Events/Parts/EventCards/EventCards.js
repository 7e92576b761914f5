import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { List, Text } from '../../../../Components';
import { useTimeFormat } from '../../../../Hooks/useTimeFormat';
import { LookProvider } from '../../../../Theme';
import EventCard from '../EventCard/EventCard';
import useStyles from './EventCardsStyles';

const keyOf = ({ id }) => id;
const typeOf = ({ heads }) => (heads ? 'month' : 'event');

const EventRow = memo(function EventRow({ row, lodge, named, isFirst, action, ...card }) {
  const styles = useStyles();
  const times = useTimeFormat(lodge.timeZone);
  if (row.heads) {
    return (
      <View style={action ? styles.monthWithAction : !isFirst && styles.month}>
        <Text heading variant="lead">
          {times.month(row.heads.startAt)}
        </Text>
        {action}
      </View>
    );
  }
  if (!named) return <EventCard event={row} times={times} {...card} />;
  return (
    <LookProvider primaryColor={lodge.primaryColor} accentColor={lodge.accentColor}>
      <EventCard
        event={row}
        times={times}
        lodgeName={lodge.name}
        crestUrl={lodge.crestUrl}
        {...card}
      />
    </LookProvider>
  );
});

/**
 * `rows` are events and their month headings, and `topAction` goes beside the first heading.
 * With `named` each card shows whose it is.
 */
export default function EventCards({ rows, now, lodgeOf, clashOf, named, topAction, ...list }) {
  const navigation = useNavigation();
  const open = useCallback(
    ({ id, lodgeId }) => navigation.navigate('EventDetail', { eventId: id, lodgeId }),
    [navigation],
  );

  return (
    <List
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item, index }) => (
        <EventRow
          row={item}
          lodge={lodgeOf(item.heads ?? item)}
          named={named}
          isFirst={index === 0}
          action={index === 0 && topAction}
          now={now}
          clash={clashOf?.(item)}
          onOpen={open}
        />
      )}
      {...list}
    />
  );
}
