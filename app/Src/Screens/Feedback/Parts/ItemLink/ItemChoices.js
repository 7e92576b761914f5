import { useState } from 'react';
import { COLLECTION_OF } from '#protocol/content';
import { Button, Row, RowGroup, Segmented, Text } from '../../../../Components';
import useLodgeList from '../../../../Hooks/content/useLodgeList';
import { useCurrentLodge } from '../../../../Hooks/useCurrentLodge';
import { useTimeFormat } from '../../../../Hooks/useTimeFormat';

const TYPES = [
  { value: 'event', label: 'Event' },
  { value: 'file', label: 'File' },
  { value: 'book', label: 'Book' },
];
const AT_A_TIME = 20;

const dateOf = ({ startAt, publishedAt }) => startAt ?? publishedAt;

function nearestFirst(items) {
  const now = Date.now();
  const distance = (item) => Math.abs(Date.parse(dateOf(item)) - now);
  return [...items].sort((a, b) => distance(a) - distance(b));
}

export default function ItemChoices({ refType, onBrowse, onChoose }) {
  const [shown, setShown] = useState(AT_A_TIME);
  const { items } = useLodgeList(COLLECTION_OF[refType]);
  const times = useTimeFormat(useCurrentLodge().timeZone);
  return (
    <>
      <Segmented label="Type of item" options={TYPES} value={refType} onChange={onBrowse} />
      {items.length === 0 ? (
        <Text tone="secondary">{`Your lodge has no ${COLLECTION_OF[refType]} to link.`}</Text>
      ) : (
        <RowGroup>
          {nearestFirst(items)
            .slice(0, shown)
            .map((item) => (
              <Row
                key={item.id}
                title={item.title}
                subtitle={times.date(dateOf(item))}
                onPress={() => onChoose({ refType, refId: item.id })}
              />
            ))}
        </RowGroup>
      )}
      {items.length > shown && (
        <Button
          compact
          kind="plain"
          title="Show more"
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
}
