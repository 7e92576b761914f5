import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../Theme';
import IconButton from '../IconButton/IconButton';
import Overlay from '../Overlay/Overlay';
import Text from '../Text/Text';
import useStyles from './SheetStyles';

// A sideways swipe belongs to the row under the finger.
const DRAG_AFTER = [-10, 10];

// The library's own ground and handle call themselves sliders to a screen reader.
function Ground({ style }) {
  return <View style={[style, useStyles().ground]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

export default function Sheet({ visible, title, onClose, children }) {
  const { space } = useLook();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        enablePanDownToClose
        activeOffsetY={DRAG_AFTER}
        topInset={top + space.xxl}
        onClose={onClose}
        backgroundComponent={Ground}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: bottom + space.gutter }]}>
            <View style={styles.head}>
              <Text heading variant="subtitle" style={styles.title}>
                {title}
              </Text>
              <IconButton filled icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
