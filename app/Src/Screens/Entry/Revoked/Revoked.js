import { Message, Page } from '../../../Components';
import { useLodgeChoices } from '../../../Hooks/lodges/useLodgeChoices';
import { useAction } from '../../../Hooks/useAction';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import { useOpenSwitcher } from '../../Lodges/Switcher/SwitcherHost';
import SecretaryContact from '../Parts/SecretaryContact/SecretaryContact';
import Setback from '../Parts/Setback/Setback';

export default function Revoked() {
  const lodge = useCurrentLodge();
  const { remove } = useLodgeChoices();
  const openSwitcher = useOpenSwitcher();
  const leave = useAction(async () => {
    await remove(lodge.lodgeId);
    openSwitcher();
  });

  return (
    <Page>
      <Message
        icon="phone-portrait-outline"
        tone="error"
        title="This device has been removed by your lodge"
        message={`Everything from ${lodge.name} has been erased from it.`}
        action={{ title: 'Back to my lodges', onPress: leave.run }}
      />
      <Setback failure={leave.failure} />
      <SecretaryContact secretary={lodge.secretary} advice="If you did not expect this, ask him." />
    </Page>
  );
}
