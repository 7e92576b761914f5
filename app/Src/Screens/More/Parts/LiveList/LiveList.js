import { Banner, List } from '../../../../Components';

const idOf = ({ id }) => String(id);

/** Draws a `useLiveList`, and says so when the rows shown could not be brought up to date. */
export default function LiveList({ list, ...rest }) {
  const { rows, loading, failure, refresh, refreshing } = list;
  const outOfDate = failure && rows.length > 0 && (
    <Banner
      tone="warning"
      title="This list may be out of date"
      message={failure.message}
      action={{ title: 'Retry', onPress: refresh, busy: refreshing }}
    />
  );
  return (
    <List
      data={rows}
      keyExtractor={idOf}
      loading={loading}
      error={failure?.message}
      onRefresh={refresh}
      refreshing={refreshing}
      header={outOfDate}
      {...rest}
    />
  );
}
