import { FilterPills } from '../../../Components';
import { useUnansweredCount } from '../../../Hooks/events/useEventList';

export default function EventFilters({ lodgeId, now, ...choice }) {
  const filters = [
    { value: 'all', label: 'All' },
    { value: 'unanswered', label: 'Needs my reply', count: useUnansweredCount(lodgeId, now) },
    { value: 'attending', label: 'Attending' },
  ];
  return <FilterPills label="Show" options={filters} {...choice} />;
}
