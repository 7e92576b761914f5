import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLargeText, useLook } from '../../Theme';
import Message from '../Message/Message';
import usePullToRefresh from '../Page/usePullToRefresh';
import Spinner from '../Spinner/Spinner';
import useStyles from './ListStyles';

// FlashList would hold the first row in place, hiding whatever arrives above it.
const SHOW_NEW_ROWS = { disabled: true };

function Gap() {
  return <View style={useStyles().gap} />;
}

function NoRows({ loading, error, empty, onRetry }) {
  if (loading) return <Spinner fill caption="Loading…" />;
  if (!error) return empty ? <Message {...empty} /> : null;
  return (
    <Message
      icon="cloud-offline-outline"
      tone="warning"
      title="Could not load this"
      message={error}
      action={onRetry && { title: 'Retry', onPress: onRetry }}
    />
  );
}

export default function List({
  header,
  footer,
  empty,
  loading,
  error,
  onRefresh,
  refreshing,
  inTabs,
  ...rest
}) {
  const { space } = useLook();
  const styles = useStyles();
  const largeText = useLargeText();
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      contentContainerStyle={{
        padding: space.gutter,
        paddingBottom: space.gutter + (inTabs ? 0 : bottom),
      }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      refreshControl={usePullToRefresh(onRefresh, refreshing)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={
        <View style={!header && !largeText && styles.lowered}>
          <NoRows loading={loading} error={error} empty={empty} onRetry={onRefresh} />
        </View>
      }
      {...rest}
    />
  );
}
