import { View } from 'react-native';
import { Badge, BrandBlock, Icon, Text } from '../../../Components';
import { useContact } from '../../../Hooks/lodges/useContact';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import { useUnreadElsewhere } from '../../../Hooks/useUnreadElsewhere';
import { useLargeText } from '../../../Theme';
import CrestButton from '../CrestButton/CrestButton';
import { useOpenSwitcher } from '../Switcher/SwitcherHost';
import useStyles from './TopBarStyles';
import Trouble from './Trouble';

// The bar never scrolls away, so it leaves the room for large text to the page.
const NAME_GROWTH = 1.1;
const NOTE_GROWTH = 1.2;

export default function TopBar() {
  const styles = useStyles();
  const largeText = useLargeText();
  const lodge = useCurrentLodge();
  const elsewhere = useUnreadElsewhere(lodge.lodgeId);
  const { lastUpdated, trouble } = useContact(lodge);
  const openSwitcher = useOpenSwitcher();
  const unread = elsewhere > 0 && `${elsewhere} unread in other lodges`;

  return (
    <BrandBlock top style={styles.bar}>
      <CrestButton
        lodge={lodge}
        crestSize={largeText ? 40 : 50}
        says={[lastUpdated, unread, 'switch lodge']}
        onPress={openSwitcher}
      >
        <View style={styles.words}>
          <Text
            variant="lead"
            tone="onPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={NAME_GROWTH}
          >
            {lodge.name}
          </Text>
          <Text variant="caption" tone="onPrimary" maxFontSizeMultiplier={NOTE_GROWTH}>
            {lastUpdated}
          </Text>
        </View>
        <View style={styles.others}>
          <Badge count={elsewhere} />
          <Icon name="chevron-down" tone="onPrimary" />
        </View>
      </CrestButton>
      {trouble && <Trouble {...trouble} lastUpdated={lastUpdated} />}
    </BrandBlock>
  );
}
