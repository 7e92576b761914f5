import { BrandBlock, Mark, Page, Section, Text } from '../../../Components';
import { APP_VERSION } from '../../../Config/version';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import { LookProvider } from '../../../Theme';
import SecretaryContact from '../../Entry/Parts/SecretaryContact/SecretaryContact';
import useStyles from './AboutStyles';

export default function About({ navigation }) {
  const styles = useStyles();
  const lodge = useCurrentLodge();
  return (
    <Page title="About" onBack={navigation.goBack}>
      <LookProvider>
        <BrandBlock style={styles.plate}>
          <Mark />
          <Text variant="title" tone="onPrimary">
            Cabletow
          </Text>
          <Text variant="caption" tone="onPrimary">{`Version ${APP_VERSION}`}</Text>
        </BrandBlock>
      </LookProvider>
      <Section title="Your privacy">
        <Text tone="secondary">
          Your replies and messages go only to your lodge. Its books, files and lists are encrypted
          on this phone. There are no adverts and no tracking.
        </Text>
      </Section>
      <Section title={lodge.name}>
        <Text tone="secondary">
          To add this lodge on another phone, use lodge number <Text bold>{lodge.lodgeNumber}</Text>
          .
        </Text>
      </Section>
      <SecretaryContact secretary={lodge.secretary} />
    </Page>
  );
}
