import { announce } from '../../Components';
import * as replies from '../../Services/events/replies';
import { markNewsSeen } from '../../Services/events/stored';
import { tellIfFails } from '../tellIfFails';

/** What he can do about an event. Each resolves, once it is on disk, with whether it was done. */
export function replyActions({ lodgeId, id, changes }) {
  const action =
    (change, result) =>
    async (...details) => {
      const done = await tellIfFails(change(lodgeId, id, ...details));
      if (done && result) announce(result);
      return done;
    };

  return {
    attend: action(replies.attend, 'You are attending'),
    decline: action(replies.decline, 'You are sending apologies'),
    setDining: action(replies.setDining),
    setDietaryNeeds: action(replies.setDietaryNeeds, 'Dietary needs noted'),
    addGuest: action(replies.saveGuest, 'Guest added'),
    correctGuest: action(replies.saveGuest, 'Guest changed'),
    removeGuest: action(replies.removeGuest, 'Guest removed'),
    dismissChanges: () => action(markNewsSeen)({ changesAt: changes.at(-1).at }),
  };
}
