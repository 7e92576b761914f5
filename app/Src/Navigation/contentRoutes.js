import { useCurrentLodge } from '../Hooks/useCurrentLodge';
import useUnreadCount from '../Hooks/useUnreadCount';
import Feedback from '../Screens/Feedback/Feedback/Feedback';
import Files from '../Screens/Files/Files/Files';
import FileViewer from '../Screens/Files/FileViewer/FileViewer';
import Library from '../Screens/Library/Library/Library';
import Reader from '../Screens/Library/Reader/Reader';
import NoticeDetail from '../Screens/Notices/NoticeDetail/NoticeDetail';
import Notices from '../Screens/Notices/Notices/Notices';

const useBadge = () => useUnreadCount(useCurrentLodge().lodgeId);

export const tabs = [
  { name: 'Library', label: 'Library', icon: 'library-outline', component: Library },
  { name: 'Files', label: 'Files', icon: 'folder-outline', component: Files },
  { name: 'Notices', label: 'Notices', icon: 'megaphone-outline', component: Notices, useBadge },
];

export const screens = [
  { name: 'Reader', component: Reader },
  { name: 'FileViewer', component: FileViewer },
  { name: 'NoticeDetail', component: NoticeDetail },
  { name: 'Feedback', component: Feedback },
];
