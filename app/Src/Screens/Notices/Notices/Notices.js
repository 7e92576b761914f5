import { List } from '../../../Components';
import { useLodgeList } from '../../../Hooks/content/useLodgeList';
import NoticeRow from '../Parts/NoticeRow/NoticeRow';

const EMPTY = {
  icon: 'megaphone-outline',
  title: 'No notices',
  message: 'Short messages from your lodge will appear here.',
};

const renderNotice = ({ item }) => <NoticeRow notice={item} />;

export default function Notices() {
  const { items, listState } = useLodgeList('notices');
  return <List inTabs {...listState} data={items} renderItem={renderNotice} empty={EMPTY} />;
}
