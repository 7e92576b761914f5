import { memo, useState } from 'react';
import { View } from 'react-native';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import { useLodge } from '../../../Hooks/useLodges';
import { LookProvider } from '../../../Theme';
import EventList from '../EventList/EventList';
import useStyles from './EventsTabStyles';

const ListOfLodge = memo(function ListOfLodge({ lodgeId }) {
  const lodge = useLodge(lodgeId);
  if (lodge?.access !== 'open') return null;
  return (
    <LookProvider primaryColor={lodge.primaryColor} accentColor={lodge.accentColor}>
      <EventList lodge={lodge} />
    </LookProvider>
  );
});

/** Each lodge's list stays drawn once he has seen it, so that a switch back shows it at once. */
export default function EventsTab() {
  const styles = useStyles();
  const { lodgeId: shownId } = useCurrentLodge();
  const [seenIds, setSeenIds] = useState([shownId]);
  if (!seenIds.includes(shownId)) setSeenIds([...seenIds, shownId]);

  return seenIds.map((lodgeId) => (
    <View
      key={lodgeId}
      collapsable={false}
      aria-hidden={lodgeId !== shownId}
      style={[styles.list, lodgeId !== shownId && styles.hidden]}
    >
      <ListOfLodge lodgeId={lodgeId} />
    </View>
  ));
}
