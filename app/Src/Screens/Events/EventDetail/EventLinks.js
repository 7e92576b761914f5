import { Banner, Row, RowGroup } from '../../../Components';
import { hasEnded } from '../../../Helpers/events/phases';
import { useCalendarEntry } from '../../../Hooks/events/useCalendarEntry';
import { useLodgeScreens } from '../../../Hooks/events/useLodgeScreens';

export default function EventLinks({ event, summons, now }) {
  const open = useLodgeScreens(event.lodgeId);
  const { isInCalendar, toggle, obstacle } = useCalendarEntry(event);
  const offersCalendar = isInCalendar || !(event.cancelled || hasEnded(event, now));
  if (!summons && !offersCalendar) return null;

  return (
    <>
      {obstacle && <Banner tone="warning" {...obstacle} />}
      <RowGroup>
        {summons && (
          <Row
            icon="document-text-outline"
            title="Read the summons"
            subtitle={summons.title}
            onPress={() => open('FileViewer', { fileId: summons.id })}
          />
        )}
        {offersCalendar && (
          <Row
            icon="calendar-outline"
            title={isInCalendar ? 'Remove from my calendar' : 'Add to my calendar'}
            subtitle="The entry follows the lodge’s changes"
            chevron={false}
            onPress={toggle}
          />
        )}
      </RowGroup>
    </>
  );
}
