import { FormikProvider } from 'formik';
import { Banner, Button, Card, TextField } from '../../../Components';
import SendButton from '../Parts/SendButton/SendButton';

export default function NumberForm({ form, lookup, paste, autoFocus, onOpenLodge }) {
  const { failure } = lookup;
  const addedAlready = failure?.kind === 'already-added';

  return (
    <FormikProvider value={form}>
      <Card>
        <TextField
          large
          name="number"
          label="Lodge number"
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={lookup.clearFailure}
          onSubmitEditing={form.submitForm}
        />
        {addedAlready && (
          <Banner
            message={failure.message}
            action={{ title: 'Open it', onPress: () => onOpenLodge(failure.facts.lodgeId) }}
          />
        )}
        <SendButton title="Find my lodge" action={addedAlready ? {} : lookup} />
      </Card>
      <Button kind="plain" icon="clipboard-outline" title="Paste the number" onPress={paste} />
    </FormikProvider>
  );
}
