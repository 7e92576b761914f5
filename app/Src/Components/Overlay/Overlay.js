import { createContext, useContext, useEffect, useState } from 'react';
import { Modal, Platform, Pressable } from 'react-native';
import { useCalmMotion } from '../../Theme';
import oncePerTap from '../Touchable/oncePerTap';
import HiddenWhenAway from './HiddenWhenAway';
import useStyles from './OverlayStyles';

const CoverBeneath = createContext(() => {});

/** Dims the screen under a dialog or a sheet, and keeps a screen reader inside it. */
export default function Overlay({ label, onClose, children }) {
  const styles = useStyles();
  const calm = useCalmMotion();
  const [covered, setCovered] = useState(false);
  const coverBeneath = useContext(CoverBeneath);

  useEffect(() => {
    coverBeneath(true);
    return () => coverBeneath(false);
  }, [coverBeneath]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A phone hides a covered modal by itself.
      aria-hidden={covered && Platform.OS === 'web'}
      animationType={calm ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <HiddenWhenAway>
        <Pressable aria-hidden tabIndex={-1} onPress={oncePerTap(onClose)} style={styles.scrim} />
        <CoverBeneath value={setCovered}>{children}</CoverBeneath>
      </HiddenWhenAway>
    </Modal>
  );
}
