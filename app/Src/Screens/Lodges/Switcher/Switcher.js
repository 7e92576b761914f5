import { useState } from 'react';
import { Button, Sheet, Text } from '../../../Components';
import { useLodgeChoices } from '../../../Hooks/lodges/useLodgeChoices';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import { useLodges } from '../../../Hooks/useLodges';
import LodgeRow from './LodgeRow';
import RemoveLodge from './RemoveLodge';

export default function Switcher({ onClose, onAddLodge }) {
  const lodges = useLodges();
  const current = useCurrentLodge();
  const { choose } = useLodgeChoices();
  const [removing, setRemoving] = useState(false);
  const [unwanted, setUnwanted] = useState(null);

  function closeAnd(next) {
    onClose();
    next();
  }

  function endRemoval() {
    setUnwanted(null);
    setRemoving(false);
  }

  return (
    <Sheet visible title="My lodges" onClose={onClose}>
      {lodges.length === 0 && <Text tone="secondary">There are no lodges on this phone.</Text>}
      {removing && <Text role="alert">Which lodge do you want to remove?</Text>}
      {lodges.map((lodge) => (
        <LodgeRow
          key={lodge.lodgeId}
          lodge={lodge}
          current={lodge.lodgeId === current?.lodgeId}
          removing={removing}
          onChoose={() => closeAnd(() => choose(lodge.lodgeId))}
          onRemove={() => setUnwanted(lodge)}
        />
      ))}
      {!removing && <Button icon="add" title="Add lodge" onPress={() => closeAnd(onAddLodge)} />}
      {lodges.length > 0 && (
        <Button
          compact
          kind="plain"
          title={removing ? 'Cancel' : 'Remove a lodge'}
          onPress={() => setRemoving(!removing)}
        />
      )}
      {unwanted && <RemoveLodge lodge={unwanted} onEnd={endRemoval} />}
    </Sheet>
  );
}
