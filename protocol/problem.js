import { accountProblems } from './problems/accounts.js';
import { contentProblems } from './problems/content.js';
import { eventProblems } from './problems/events.js';
import { generalProblems } from './problems/general.js';

const TYPE_PREFIX = 'urn:cabletow:problem:';

export const problemKinds = {
  ...generalProblems,
  ...accountProblems,
  ...eventProblems,
  ...contentProblems,
};

/** A refusal in RFC 9457 form. Its message is a sentence that a member can be shown as it is. */
export class Problem extends Error {
  constructor(kind, { detail, ...facts } = {}) {
    const { status, title } = problemKinds[kind];
    super(detail ?? title);
    this.name = 'Problem';
    this.kind = kind;
    this.status = status;
    this.facts = facts;
  }

  /** `errors` is a list of `{ field, message }`, so that a form can show each beside its field. */
  static invalid(errors, kind = 'invalid-input') {
    return new Problem(kind, { detail: errors.map(({ message }) => message).join(' '), errors });
  }

  /** Returns null for a body that is not one of Cabletow's problems. */
  static fromJSON(body) {
    const kind = Object.keys(problemKinds).find((name) => body?.type === TYPE_PREFIX + name);
    if (!kind) return null;
    const { type, title, status, ...facts } = body;
    return new Problem(kind, facts);
  }

  toJSON() {
    return {
      type: TYPE_PREFIX + this.kind,
      title: problemKinds[this.kind].title,
      status: this.status,
      detail: this.message,
      ...this.facts,
    };
  }
}
