import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { List, Text } from '../../../../Components';
import { useTimeFormat } from '../../../../Hooks/useTimeFormat';
import { LookProvider } from '../../../../Theme';
import EventCard from '../EventCard/EventCard';

const keyOf = ({ id }) => id;
const typeOf = ({ heads }) => (heads ? 'month' : 'event');

function EventRow({ row, lodge, named, ...card }) {
  const times = useTimeFormat(lodge.timeZone);
  if (row.heads) {
    return (
      <Text heading variant="lead" tone="secondary">
        {times.month(row.heads.startAt)}
      </Text>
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
}

/** `rows` are events and their month headings. With `named` each card shows whose it is. */
export default function EventCards({ rows, now, lodgeOf, clashOf, named, ...list }) {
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
      renderItem={({ item }) => (
        <EventRow
          row={item}
          lodge={lodgeOf(item.heads ?? item)}
          named={named}
          now={now}
          clash={clashOf?.(item)}
          onOpen={open}
        />
      )}
      {...list}
    />
  );
}
