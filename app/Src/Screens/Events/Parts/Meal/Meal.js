import { useState } from 'react';
import { Row, RowGroup, Section } from '../../../../Components';
import { dietaryForm } from '../../../../Helpers/events/dinerForms';
import { replyActions } from '../../../../Hooks/events/replyActions';
import FormDialog from '../FormDialog/FormDialog';
import { DietaryField, DiningChoice } from './MealFields';

export default function Meal({ event, reply, closed }) {
  const { setDining, setDietaryNeeds } = replyActions(event);
  const [editing, setEditing] = useState(false);

  return (
    <Section title="Your meal">
      <DiningChoice label="Your meal" value={reply.dining} disabled={closed} onChange={setDining} />
      {reply.dining && (
        <RowGroup>
          <Row
            icon="restaurant-outline"
            title="Your dietary needs"
            subtitle={reply.dietaryNeeds || 'None'}
            onPress={closed ? undefined : () => setEditing(true)}
          />
        </RowGroup>
      )}
      {editing && (
        <FormDialog
          title="Your dietary needs"
          values={{ dietaryNeeds: reply.dietaryNeeds }}
          schema={dietaryForm}
          onSave={({ dietaryNeeds }) => setDietaryNeeds(dietaryNeeds)}
          onClose={() => setEditing(false)}
        >
          <DietaryField autoFocus label="What should the caterer know?" />
        </FormDialog>
      )}
    </Section>
  );
}
