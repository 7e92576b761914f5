import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

const LONG_ENOUGH_PULL = 80;

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    padding: 8,
    borderRadius: 20,
    backgroundColor: 'var(--refresh-disc)',
    boxShadow: '0 1px 4px #0005',
  },
});

const heightOf = ({ nativeEvent }) => (nativeEvent.changedTouches?.[0] ?? nativeEvent).clientY;

/** Pull to refresh, with a finger or the mouse. Its child is the view that scrolls. */
export default function RefreshControl({ children, style, refreshing, onRefresh, tintColor }) {
  const startedAt = useRef(null);

  function grip(event) {
    startedAt.current = event.currentTarget.firstChild.scrollTop === 0 ? heightOf(event) : null;
  }

  function letGo(event) {
    const pulled = heightOf(event) - (startedAt.current ?? Infinity);
    startedAt.current = null;
    if (pulled < LONG_ENOUGH_PULL) return;
    getSelection().empty();
    onRefresh?.();
  }

  return (
    <View style={style} onMouseDown={grip} onTouchStart={grip} onMouseUp={letGo} onTouchEnd={letGo}>
      {children}
      {refreshing && (
        <ActivityIndicator aria-label="Refreshing" color={tintColor} style={styles.spinner} />
      )}
    </View>
  );
}
