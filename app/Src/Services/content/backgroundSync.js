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

// A push, too, may start the app with no screens, and the channel needs its handler by then.
if (channel) startApp();
else scheduleBackgroundTask();
