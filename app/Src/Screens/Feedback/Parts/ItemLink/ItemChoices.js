import { useMemo } from 'react';
import { COLLECTION_OF } from '#protocol/content';
import { FirstFew, Row, RowGroup, Segmented, Text } from '../../../../Components';
import { useLodgeList } from '../../../../Hooks/content/useLodgeList';
import { useCurrentLodge } from '../../../../Hooks/useCurrentLodge';
import { useTimeFormat } from '../../../../Hooks/useTimeFormat';

const TYPES = [
  { value: 'event', label: 'Event' },
  { value: 'file', label: 'File' },
  { value: 'book', label: 'Book' },
];

const dateOf = ({ startAt, publishedAt }) => startAt ?? publishedAt;

function nearestFirst(items) {
  const now = Date.now();
  return items
    .map((item) => ({ item, distance: Math.abs(Date.parse(dateOf(item)) - now) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ item }) => item);
}

export default function ItemChoices({ refType, onBrowse, onChoose }) {
  const { items } = useLodgeList(COLLECTION_OF[refType]);
  const times = useTimeFormat(useCurrentLodge().timeZone);
  const nearest = useMemo(() => nearestFirst(items), [items]);
  const rowOf = (item) => (
    <Row
      key={item.id}
      title={item.title}
      subtitle={times.date(dateOf(item))}
      onPress={() => onChoose({ refType, refId: item.id })}
    />
  );
  return (
    <>
      <Segmented label="Type of item" options={TYPES} value={refType} onChange={onBrowse} />
      {items.length === 0 ? (
        <Text tone="secondary">{`Your lodge has no ${COLLECTION_OF[refType]} to link.`}</Text>
      ) : (
        <FirstFew of={nearest}>{(shown) => <RowGroup>{shown.map(rowOf)}</RowGroup>}</FirstFew>
      )}
    </>
  );
}
