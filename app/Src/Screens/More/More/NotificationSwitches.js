import { Banner, Crest, RowGroup, Section, SwitchRow } from '../../../Components';
import { useLodgeNotifications } from '../../../Hooks/useLodgeNotifications';
import { useLodges } from '../../../Hooks/useLodges';
import { useNotificationPermission } from '../../../Hooks/useNotificationPermission';

function LodgeSwitch({ lodge }) {
  const { enabled, setEnabled } = useLodgeNotifications(lodge.lodgeId);
  return (
    <SwitchRow
      leading={<Crest name={lodge.name} uri={lodge.crestUrl} size={40} />}
      title={lodge.name}
      label={`Notifications from ${lodge.name}`}
      value={enabled}
      onChange={setEnabled}
    />
  );
}

function PermissionBanner() {
  const { refused, canAsk, ask, openPhoneSettings } = useNotificationPermission();
  if (!refused) return null;
  return (
    <Banner
      quiet
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off on this phone"
      message="New notices still appear in the app each time it updates."
      action={
        canAsk
          ? { title: 'Turn them on', onPress: ask }
          : { title: 'Open phone settings', onPress: openPhoneSettings }
      }
    />
  );
}

export default function NotificationSwitches() {
  const lodges = useLodges().filter(({ access }) => access !== 'revoked');
  return (
    <Section title="Notifications">
      <PermissionBanner />
      <RowGroup>
        {lodges.map((lodge) => (
          <LodgeSwitch key={lodge.lodgeId} lodge={lodge} />
        ))}
      </RowGroup>
    </Section>
  );
}
