import fastifyPlugin from 'fastify-plugin';
import { feedbackChecks } from '#protocol/feedback';
import { Problem } from '#protocol/problem';
import { HOUR, SECOND } from '#protocol/time';
import { listOf } from '#server/schemas';
import { withTidyText } from '#server/typed/prose';
import { feedbackQueries } from './queries.js';
import { sentFeedback } from './schemas.js';

const MOST_IN_AN_HOUR = 30;

function checked({ refType = 'none', refId = null, ...written }) {
  const errors = Object.entries(feedbackChecks)
    .map(([field, check]) => ({ field, message: check(written[field]) }))
    .filter(({ message }) => message);
  if ((refType === 'none') !== (refId === null)) {
    errors.push({ field: 'refId', message: 'A link needs both refType and refId.' });
  }
  if (errors.length > 0) throw Problem.invalid(errors);
  return { ...withTidyText(written), refType, refId };
}

async function feedback(app) {
  const queries = feedbackQueries(app.database);

  function get({ lodgeId }, id) {
    const found = queries.find(lodgeId, id);
    if (!found) throw new Problem('not-found');
    return found;
  }

  function refuseFlood(memberId) {
    const waitMs = (queries.timeOfNthNewest(memberId, MOST_IN_AN_HOUR) ?? 0) + HOUR - Date.now();
    if (waitMs > 0) throw new Problem('rate-limited', { retryAfter: Math.ceil(waitMs / SECOND) });
  }

  function store(caller, input) {
    const { lodgeId, memberId } = caller;
    const earlier = queries.find(lodgeId, input.id);
    if (earlier?.memberId === memberId) return earlier;
    if (earlier) throw Problem.invalid([{ field: 'id', message: 'id is already in use.' }]);

    refuseFlood(memberId);
    queries.insert({ ...checked(input), lodgeId, memberId });
    app.sync.touch('feedback', memberId);
    return get(caller, input.id);
  }

  app.sync.addCollection({
    name: 'feedback',
    owner: 'member',
    schema: listOf(sentFeedback),
    load: ({ memberId }) => queries.ofMember(memberId),
  });

  app.decorate('feedback', {
    get,
    list: ({ lodgeId }) => queries.ofLodge(lodgeId),

    /** A repeat of an id gets what was stored the first time. */
    send: (caller, input) => app.sessions.writeAs(caller, () => store(caller, input)),

    answer: (actor, id, answer) =>
      app.write(() => {
        const { memberId, memberName } = get(actor, id);
        queries.setReply(actor.lodgeId, id, withTidyText(answer).reply);
        app.sync.touch('feedback', memberId);
        app.audit.record(actor, `Answered feedback from ${memberName}`);
        return get(actor, id);
      }),
  });
}

export default fastifyPlugin(feedback, { name: 'feedback', dependencies: ['sync'] });
