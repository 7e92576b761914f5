import { memo, useDeferredValue } from 'react';
import { FilterPills } from '../../../Components';
import { useUnansweredCount } from '../../../Hooks/events/useEventList';

const Pills = memo(function Pills({ unanswered, ...choice }) {
  const filters = [
    { value: 'all', label: 'All' },
    { value: 'unanswered', label: 'Needs my reply', count: unanswered },
    { value: 'attending', label: 'Attending' },
  ];
  return <FilterPills label="Show" options={filters} {...choice} />;
});

export default function EventFilters({ lodgeId, now, ...choice }) {
  // The card that he has answered is painted first.
  const unanswered = useDeferredValue(useUnansweredCount(lodgeId, now));
  return <Pills unanswered={unanswered} {...choice} />;
}
