import { dismissNotificationsOf, showNotificationsInApp } from '../../Device/notifications';
import { deleteViewerFiles } from '../../Device/viewerFiles';
import { lastPagesPruned } from '../../Store/reading';
import { store } from '../../Store/store';
import { onLodge } from '../lifecycle';
import { pruneCopies } from './copies';
import { stopDownloadsOf } from './downloads';
import { addFeedbackToOutbox } from './feedback';
import { catchUp } from './news';
import { countUnread } from './notices';
import { startPush } from './push';

const forgetLastPages = (lodgeId) => store.dispatch(lastPagesPruned({ lodgeId, keptIds: [] }));

// Opening repeats what follows a sync, in case the app was killed between the two.
const DUTIES = {
  opened: [countUnread, pruneCopies],
  synced: [countUnread, catchUp, pruneCopies],
  closed: [stopDownloadsOf],
  wiping: [stopDownloadsOf, deleteViewerFiles, forgetLastPages, dismissNotificationsOf],
};

export function startContent() {
  for (const [moment, duties] of Object.entries(DUTIES)) {
    for (const duty of duties) onLodge(moment, duty);
  }
  deleteViewerFiles();
  addFeedbackToOutbox();
  showNotificationsInApp();
  startPush();
}
