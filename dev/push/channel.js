// The preview's PushChannel, for CABLETOW_PUSH_CHANNEL. It hears what dev/senders/push.js sends.
import { localChannel } from './local-channel.js';

const ADDRESS_KEY = 'preview.pushAddress';
const { EventSource, localStorage } = globalThis;

const address = localStorage.getItem(ADDRESS_KEY) ?? crypto.randomUUID();
localStorage.setItem(ADDRESS_KEY, address);

const channel = localChannel(address);

new EventSource('/dev/pushes').addEventListener('message', ({ data }) => {
  const push = JSON.parse(data);
  if (push.address === address) channel.emit(push.route);
});

export default channel;
