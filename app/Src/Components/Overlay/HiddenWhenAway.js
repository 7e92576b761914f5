import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import useStyles from './OverlayStyles';

const isAway = () => ['inactive', 'background'].includes(AppState.currentState);

function watchAppState(onChange) {
  const changes = AppState.addEventListener('change', onChange);
  return () => changes.remove();
}

/**
 * The root of a modal. A modal lies above both the privacy cover and iOS's blur in the app
 * switcher, so it turns clear by itself, keeping whatever was typed in it.
 */
export default function HiddenWhenAway({ children }) {
  const styles = useStyles();
  const away = useSyncExternalStore(watchAppState, isAway);
  return (
    <GestureHandlerRootView style={[styles.root, away && styles.clear]}>
      {children}
    </GestureHandlerRootView>
  );
}
