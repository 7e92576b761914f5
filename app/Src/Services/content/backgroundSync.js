import channel from '../../Config/pushChannel';
import { defineBackgroundTask, scheduleBackgroundTask } from '../../Device/backgroundTask';
import { saveState } from '../../Store/store';
import { startApp } from '../start';
import { lookForNews } from './news';

defineBackgroundTask(async () => {
  await startApp();
  await lookForNews();
  await saveState();
});

if (!channel) scheduleBackgroundTask();
