import { RefreshControl } from 'react-native';
import { useLook } from '../../Theme';

/** A scroll view's `refreshControl`, or nothing where there is nothing to refresh. */
export default function usePullToRefresh(onRefresh, refreshing) {
  const { colors, tones } = useLook();
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={Boolean(refreshing)}
      onRefresh={onRefresh}
      tintColor={tones.primary.text}
      colors={[tones.primary.text]}
      progressBackgroundColor={colors.card}
    />
  );
}
