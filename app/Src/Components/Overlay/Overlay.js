import { Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useCalmMotion } from '../../Theme';
import useStyles from './OverlayStyles';

/** Dims the screen under a dialog or a sheet, and keeps a screen reader inside it. */
export default function Overlay({ label, onClose, children }) {
  const styles = useStyles();
  const calm = useCalmMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={calm ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
