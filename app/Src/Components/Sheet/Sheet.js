import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCalmMotion, useLook } from '../../Theme';
import IconButton from '../IconButton/IconButton';
import Overlay from '../Overlay/Overlay';
import Text from '../Text/Text';
import useStyles from './SheetStyles';

// The library's own ground and handle call themselves sliders to a screen reader.
function Ground({ style }) {
  return <View style={[style, useStyles().ground]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

// In its own reduced-motion mode the library stops following the content's height.
function useSlide() {
  const { motion } = useLook();
  const duration = useCalmMotion() ? 1 : motion.duration;
  return useMemo(
    () => ({ overrideReduceMotion: ReduceMotion.Never, animationConfigs: { duration } }),
    [duration],
  );
}

/** Rows that may be many go in `data`, with `renderItem`, and are drawn as they come near. */
export default function Sheet({ visible, title, onClose, data, renderItem, children }) {
  const { space } = useLook();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const slide = useSlide();
  const { height, fontScale } = useWindowDimensions();
  if (!visible) return null;

  const lead = (
    <View style={[styles.lead, data && styles.aboveRows]}>
      <View style={styles.head}>
        <Text heading variant="subtitle" style={styles.title}>
          {title}
        </Text>
        <IconButton filled icon="close" label="Close" onPress={onClose} />
      </View>
      {children}
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        // If the window shrinks past its top edge the sheet counts itself closed, so it opens afresh.
        key={`${height}/${fontScale}`}
        {...slide}
        enablePanDownToClose
        // Only the handle drags: a swipe on the content belongs to the row under the finger.
        enableContentPanningGesture={false}
        topInset={top + space.xxl}
        onClose={onClose}
        backgroundComponent={Ground}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetFlatList
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
          ListHeaderComponent={lead}
          data={data}
          renderItem={renderItem}
        />
      </BottomSheet>
    </Overlay>
  );
}
