import { Page, Row, RowGroup, Section } from '../../../Components';
import { FACTORS } from '../../../Helpers/factors';
import { useMember } from '../../../Hooks/more/useMember';

export default function Security({ navigation }) {
  const member = useMember();
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <Page title="Security" onBack={navigation.goBack}>
      <Section title="Signing in">
        <RowGroup>
          <Row
            icon="key-outline"
            title="Change password"
            subtitle="Signs out your other devices"
            onPress={open('ChangePassword')}
          />
          <Row
            icon="keypad-outline"
            title="How you get codes"
            subtitle={FACTORS[member?.mfaMethod]?.title}
            onPress={open('SecondFactor')}
          />
          <Row
            icon="document-lock-outline"
            title="Recovery codes"
            subtitle={member && `${member.recoveryCodesLeft} left`}
            onPress={open('NewRecoveryCodes')}
          />
        </RowGroup>
      </Section>
      <Section
        title="Keeping watch"
        note="If you see a device or a sign-in that is not yours, change your password."
      >
        <RowGroup>
          <Row
            icon="phone-portrait-outline"
            title="My devices"
            subtitle="Sign out or remove a phone"
            onPress={open('MyDevices')}
          />
          <Row
            icon="time-outline"
            title="Recent activity"
            subtitle="Sign-ins and changes"
            onPress={open('RecentActivity')}
          />
        </RowGroup>
      </Section>
    </Page>
  );
}
