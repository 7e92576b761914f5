import { object, string } from 'yup';
import { INSTALL_HEADER } from '#protocol/headers';
import { ID_PATTERN } from '#protocol/ids';
import { isLodgeNumber, LODGE_NUMBER_RULE, tidyLodgeNumber } from '#protocol/lodge-number';
import { isAllowedUrl, lookupUrl } from '../../Config/lookup';
import { PhoneProblem } from '../../Helpers/failures';
import { LODGE_FIELDS, pick } from '../../Helpers/lodgeFields';
import { store } from '../../Store/store';
import { send } from '../client/send';
import { allMemberships } from '../memberships';

const ORIGIN = /^\w+:\/\/[^/?#@\s]+$/;

const address = string().test((url) => !url || isAllowedUrl(url));
const trustworthyLodge = object({
  lodgeId: string().required().matches(ID_PATTERN),
  name: string().required(),
  timeZone: string().required(),
  apiBase: address.required().matches(ORIGIN),
  crestUrl: address.nullable(),
  signingKey: object({ x: string().required(), y: string().required() }).required(),
}).required();

function refuseIfAdded(isSameLodge) {
  const added = allMemberships().find((each) => each.status !== 'revoked' && isSameLodge(each));
  if (!added) return;
  const detail = `${added.name} is already on this phone.`;
  throw new PhoneProblem('already-added', { detail, lodgeId: added.lodgeId });
}

export async function lookUpLodge(typedNumber) {
  if (!isLodgeNumber(typedNumber)) {
    throw new PhoneProblem('bad-number', { detail: LODGE_NUMBER_RULE });
  }
  const number = tidyLodgeNumber(typedNumber);
  refuseIfAdded(({ lodgeNumber }) => lodgeNumber === number);

  const headers = { [INSTALL_HEADER]: store.getState().install.id };
  const request = { path: '/lodges/lookup', query: { number }, headers };
  const { data: lodge } = await send({ apiBase: lookupUrl }, request);
  if (!trustworthyLodge.isValidSync(lodge, { strict: true })) {
    throw new PhoneProblem('untrusted-lodge');
  }
  refuseIfAdded(({ lodgeId }) => lodgeId === lodge.lodgeId);
  return pick(lodge, LODGE_FIELDS);
}
