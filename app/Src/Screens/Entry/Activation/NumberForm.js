import { FormikProvider } from 'formik';
import { Banner, Button, Card, TextField } from '../../../Components';
import Setback from '../Parts/Setback/Setback';

export default function NumberForm({ form, lookup, paste, autoFocus, onOpenLodge }) {
  const { failure } = lookup;

  return (
    <FormikProvider value={form}>
      <Card>
        <TextField
          large
          name="number"
          label="Lodge number"
          hint="It is on the slip or in the e-mail from your Secretary."
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={lookup.clearFailure}
          onSubmitEditing={form.submitForm}
        />
        {failure?.kind === 'already-added' ? (
          <Banner
            message={failure.message}
            action={{ title: 'Open it', onPress: () => onOpenLodge(failure.facts.lodgeId) }}
          />
        ) : (
          <Setback failure={failure} onRetry={form.submitForm} />
        )}
        <Button kind="accent" title="Find my lodge" busy={lookup.busy} onPress={form.submitForm} />
      </Card>
      <Button kind="plain" icon="clipboard-outline" title="Paste the number" onPress={paste} />
    </FormikProvider>
  );
}
