import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import useStyles from './PageStyles';
import usePullToRefresh from './usePullToRefresh';

// Keeps a field's error, and the button under it, in sight above the keyboard.
const ROOM_UNDER_CARET = 110;

export default function ScrollingBody({
  footer,
  onRefresh,
  refreshing,
  centred,
  bottomInset,
  children,
}) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={ROOM_UNDER_CARET}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh, refreshing)}
      contentContainerStyle={[styles.scrolled, { paddingBottom: bottomInset }]}
    >
      <View style={[styles.content, centred && styles.centred]}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </KeyboardAwareScrollView>
  );
}
