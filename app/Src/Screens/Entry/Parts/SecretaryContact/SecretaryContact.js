import { notify, Row, RowGroup, Section, Text } from '../../../../Components';
import { useOtherApps } from '../../../../Hooks/entry/useOtherApps';

// "+44 (0)20…" is how many write a number, but the nought must not be dialled.
const dialled = (phone) => phone.replace('(0)', '').replace(/[^\d+]/g, '');

export default function SecretaryContact({ secretary, advice }) {
  const { name, phone, email } = secretary ?? {};
  const { open } = useOtherApps();

  async function reach(url, apology) {
    if (!(await open(url))) notify({ tone: 'error', title: apology });
  }

  return (
    <Section title={name ? `Your Secretary, ${name}` : 'Your Secretary'}>
      {advice && <Text tone="secondary">{advice}</Text>}
      {phone || email ? (
        <RowGroup>
          {phone ? (
            <Row
              icon="call-outline"
              title="Call"
              subtitle={phone}
              onPress={() => reach(`tel:${dialled(phone)}`, 'This device cannot make calls')}
            />
          ) : null}
          {email ? (
            <Row
              icon="mail-outline"
              title="E-mail"
              subtitle={email}
              onPress={() => reach(`mailto:${email}`, 'This device has no mail app')}
            />
          ) : null}
        </RowGroup>
      ) : (
        <Text tone="secondary">Your summons says how to reach him.</Text>
      )}
    </Section>
  );
}
