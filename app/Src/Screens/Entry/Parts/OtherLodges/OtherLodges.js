import { Button } from '../../../../Components';
import { useOpenSwitcher } from '../../../Lodges/Switcher/SwitcherHost';

/** The way out of a lodge that he cannot open just now. */
export default function OtherLodges() {
  return (
    <Button kind="plain" icon="swap-horizontal" title="My lodges" onPress={useOpenSwitcher()} />
  );
}
