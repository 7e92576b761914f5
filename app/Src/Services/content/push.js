import { Mutex } from 'async-mutex';
import { toPushRoute } from '#protocol/content';
import channel from '../../Config/pushChannel';
import { lodgeRequest } from '../client';
import { onLodge } from '../lifecycle';
import { allMemberships, isOpen, membershipOf, updateMembership } from '../memberships';
import { checkStatus } from '../status';
import { syncLodge } from '../sync';
import { raiseNews, wantsNews } from './news';

// What each open lodge's server was last told. A change made offline goes after the next sync.
const told = new Map();
const turns = new Mutex();

async function unregisterIfUnwanted(leavingId) {
  const staying = allMemberships().filter(({ lodgeId }) => lodgeId !== leavingId);
  if (!staying.some(wantsNews)) await channel.unregister();
}

async function sendChoice(lodgeId) {
  const wanted = wantsNews(membershipOf(lodgeId));
  if (told.get(lodgeId) === wanted) return;
  if (wanted) {
    const body = { address: await channel.register(lodgeId) };
    await lodgeRequest(lodgeId, { method: 'PUT', path: '/push', body });
  } else {
    await unregisterIfUnwanted();
    await lodgeRequest(lodgeId, { method: 'DELETE', path: '/push' });
  }
  told.set(lodgeId, wanted);
}

function tellLodge(lodgeId) {
  turns.runExclusive(() => sendChoice(lodgeId)).catch(() => told.delete(lodgeId));
}

async function receive(payload) {
  const route = toPushRoute(payload);
  if (!route || !wantsNews(membershipOf(route.lodgeId))) return;
  await raiseNews(route);
  await (isOpen(route.lodgeId) ? syncLodge : checkStatus)(route.lodgeId);
}

export function setLodgeNotifications(lodgeId, enabled) {
  updateMembership(lodgeId, { notificationsOff: !enabled });
  if (channel) tellLodge(lodgeId);
}

export function startPush() {
  if (!channel) return;
  channel.onRoute(receive);
  onLodge('synced', tellLodge);
  onLodge('closed', (lodgeId) => told.delete(lodgeId));
  onLodge('wiping', (lodgeId) => {
    told.delete(lodgeId);
    // A wipe waits for no vendor, and `receive` drops whatever still arrives.
    unregisterIfUnwanted(lodgeId).catch(() => {});
  });
}
