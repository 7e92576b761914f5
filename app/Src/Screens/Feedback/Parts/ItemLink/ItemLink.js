import { useState } from 'react';
import { Button, Sheet } from '../../../../Components';
import ItemChoices from './ItemChoices';
import LinkedItem from './LinkedItem';

export default function ItemLink({ refType, refId, onChange }) {
  const [choosing, setChoosing] = useState(false);
  // Kept here, because a sheet draws its content afresh when the window changes.
  const [browsedType, setBrowsedType] = useState('event');

  function choose(link) {
    setChoosing(false);
    onChange(link);
  }

  if (refId) {
    return (
      <>
        <LinkedItem refType={refType} refId={refId} />
        <Button
          compact
          kind="outline"
          title="Remove the link"
          onPress={() => choose({ refType: 'none', refId: null })}
        />
      </>
    );
  }
  return (
    <>
      <Button
        compact
        kind="outline"
        icon="link-outline"
        title="Link an item (optional)"
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title="What is it about?" onClose={() => setChoosing(false)}>
        <ItemChoices refType={browsedType} onBrowse={setBrowsedType} onChoose={choose} />
      </Sheet>
    </>
  );
}
