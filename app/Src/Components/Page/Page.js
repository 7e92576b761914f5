import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../Theme';
import InnerHeader from '../InnerHeader/InnerHeader';
import useStyles from './PageStyles';
import ScrollingBody from './ScrollingBody';

export default function Page({
  title,
  onBack,
  headerAction,
  tinted,
  inTabs,
  scroll = true,
  ...body
}) {
  const { dark } = useLook();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearance = { paddingTop: inTabs ? 0 : top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.page, tinted && styles.tinted, clearance]}>
      {!inTabs && <StatusBar style={dark ? 'light' : 'dark'} />}
      {title || onBack ? <InnerHeader title={title} onBack={onBack} action={headerAction} /> : null}
      {scroll ? (
        <ScrollingBody {...body} bottomInset={inTabs ? 0 : bottom} />
      ) : (
        <View style={styles.bare}>{body.children}</View>
      )}
    </View>
  );
}
