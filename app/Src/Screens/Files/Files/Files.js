import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { FILE_CATEGORY_NAMES, MEGABYTE } from '#protocol/content';
import { FilterPills, List } from '../../../Components';
import { sizeInWords } from '../../../Helpers/sizeInWords';
import { useLodgeList } from '../../../Hooks/content/useLodgeList';
import { useTimeFormat } from '../../../Hooks/useTimeFormat';
import DocumentRow from '../../Documents/DocumentRow/DocumentRow';

const FILTERS = [
  { value: 'all', label: 'All', none: 'No files yet' },
  { value: 'circular', label: 'Circulars', none: 'No circulars' },
  { value: 'minutes', label: 'Minutes', none: 'No minutes' },
  { value: 'bylaws', label: 'By-laws', none: 'No by-laws' },
  { value: 'other', label: 'Other', none: 'No other files' },
];

function FileRow({ file }) {
  const navigation = useNavigation();
  const times = useTimeFormat();
  const facts = [
    FILE_CATEGORY_NAMES[file.category],
    times.date(file.publishedAt),
    ...(file.sizeBytes > MEGABYTE ? [sizeInWords(file.sizeBytes)] : []),
  ];
  return (
    <DocumentRow
      itemType="file"
      item={file}
      icon="document-text-outline"
      subtitle={facts.join(' · ')}
      onOpen={() => navigation.navigate('FileViewer', { fileId: file.id })}
    />
  );
}

const renderFile = ({ item }) => <FileRow file={item} />;

export default function Files() {
  const { items, listState } = useLodgeList('files');
  const [filter, setFilter] = useState('all');
  const files = useMemo(
    () => items.filter(({ category }) => filter === 'all' || category === filter),
    [items, filter],
  );
  return (
    <List
      inTabs
      {...listState}
      data={files}
      renderItem={renderFile}
      header={
        items.length > 0 && (
          <FilterPills label="Category" options={FILTERS} value={filter} onChange={setFilter} />
        )
      }
      empty={{
        icon: 'folder-open-outline',
        title: FILTERS.find(({ value }) => value === filter).none,
        message: 'They will appear here when your Secretary publishes them.',
      }}
    />
  );
}
