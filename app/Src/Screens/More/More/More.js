import { Page, Row, RowGroup, Text } from '../../../Components';
import { APP_VERSION } from '../../../Config/version';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import BiometricSwitch from './BiometricSwitch';
import NotificationSwitches from './NotificationSwitches';
import ProfileCard from './ProfileCard';
import SignOutButton from './SignOutButton';

export default function More({ navigation }) {
  const lodge = useCurrentLodge();
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <Page inTabs>
      <ProfileCard />
      <RowGroup>
        <Row
          icon="shield-checkmark-outline"
          title="Security"
          subtitle="Password and devices"
          onPress={open('Security')}
        />
        <Row
          icon="chatbubble-ellipses-outline"
          title="Feedback"
          subtitle="Write to the Secretary"
          onPress={open('Feedback')}
        />
        <Row icon="information-circle-outline" title="About" onPress={open('About')} />
      </RowGroup>
      <BiometricSwitch lodge={lodge} />
      <NotificationSwitches />
      <SignOutButton lodge={lodge} />
      <Text variant="caption" tone="secondary" align="center">{`Cabletow ${APP_VERSION}`}</Text>
    </Page>
  );
}
