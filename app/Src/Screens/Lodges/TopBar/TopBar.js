import { View } from 'react-native';
import { Badge, BrandBlock, Crest, Icon, Text, Touchable } from '../../../Components';
import useContact from '../../../Hooks/lodges/useContact';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import useUnreadElsewhere from '../../../Hooks/useUnreadElsewhere';
import { useLargeText } from '../../../Theme';
import { useOpenSwitcher } from '../Switcher/SwitcherHost';
import useStyles from './TopBarStyles';

// The bar never scrolls away, so it leaves the room for large text to the page.
const NAME_GROWTH = 1.1;
const NOTE_GROWTH = 1.2;

export default function TopBar() {
  const styles = useStyles();
  const largeText = useLargeText();
  const lodge = useCurrentLodge();
  const elsewhere = useUnreadElsewhere(lodge.lodgeId);
  const { lastUpdated, trouble } = useContact(lodge);
  const unread = `${elsewhere} unread in other lodges`;

  return (
    <BrandBlock top style={styles.bar}>
      <Touchable
        label={`${lodge.name}, switch lodge${elsewhere > 0 ? `, ${unread}` : ''}`}
        onPress={useOpenSwitcher()}
        style={styles.lodge}
      >
        <Crest name={lodge.name} uri={lodge.crestUrl} size={largeText ? 40 : 50} />
        <Text
          variant="lead"
          tone="onPrimary"
          numberOfLines={2}
          maxFontSizeMultiplier={NAME_GROWTH}
          style={styles.words}
        >
          {lodge.name}
        </Text>
        <Icon name="chevron-down" tone="onPrimary" />
        <Badge count={elsewhere} label={unread} />
      </Touchable>
      <Text variant="caption" tone="onPrimary" maxFontSizeMultiplier={NOTE_GROWTH}>
        {lastUpdated}
      </Text>
      {trouble && (
        <View accessible role="status" aria-live="polite" style={styles.trouble}>
          <Icon name={trouble.icon} size={18} tone="warning" />
          <Text variant="caption" maxFontSizeMultiplier={NOTE_GROWTH} style={styles.words}>
            {trouble.message}
          </Text>
        </View>
      )}
    </BrandBlock>
  );
}
