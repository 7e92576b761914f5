import { useState } from 'react';
import { counted } from '#protocol/counted';
import { ConfirmDialog, RowGroup, Section, Text } from '../../../../Components';
import { guestForm } from '../../../../Helpers/events/dinerForms';
import { sameDiner } from '../../../../Helpers/events/replies';
import { replyActions } from '../../../../Hooks/events/replyActions';
import FormDialog from '../FormDialog/FormDialog';
import GuestFields from './GuestFields';
import GuestRow from './GuestRow';
import NewGuest from './NewGuest';

export default function Guests({ event, mine: { reply, saved }, closed }) {
  const { addGuest, correctGuest, removeGuest } = replyActions(event);
  const [editing, setEditing] = useState(null);
  const [removing, setRemoving] = useState(null);
  const { guests } = reply;
  const remaining = Math.max(0, event.guestAllowance - guests.length);

  function remove() {
    removeGuest(removing.id);
    setRemoving(null);
  }

  return (
    <Section title="Your guests">
      <Text variant="caption" tone="secondary">
        {`${remaining} of ${counted(event.guestAllowance, 'place')} remaining`}
      </Text>
      {guests.length > 0 && (
        <RowGroup>
          {guests.map((guest, index) => (
            <GuestRow
              key={guest.id}
              guest={guest}
              place={index + 1}
              event={event}
              isSaved={saved.guests.some((booked) => sameDiner(booked, guest))}
              closed={closed}
              onEdit={() => setEditing(guest)}
              onRemove={() => setRemoving(guest)}
            />
          ))}
        </RowGroup>
      )}
      <NewGuest
        event={event}
        guests={guests}
        obstacle={closed ? 'Replies have closed.' : remaining === 0 && 'You have no places left.'}
        onAdd={addGuest}
      />
      {editing && (
        <FormDialog
          title="Edit guest"
          values={editing}
          schema={guestForm(guests.filter(({ id }) => id !== editing.id))}
          onSave={correctGuest}
          onClose={() => setEditing(null)}
        >
          <GuestFields nameLabel="Name" hasMeal={event.hasMeal} />
        </FormDialog>
      )}
      <ConfirmDialog
        destructive
        visible={removing !== null && !closed}
        title="Remove this guest?"
        message={`${removing?.name} will no longer be expected.`}
        confirmTitle="Yes, remove"
        cancelTitle="Keep"
        onConfirm={remove}
        onCancel={() => setRemoving(null)}
      />
    </Section>
  );
}
