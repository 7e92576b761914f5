/**
 * The nonces seen lately. When it is full it drops those of its oldest second, and `floor` rises
 * past that second: nothing dated below the floor may be accepted.
 */
export class NonceTable {
  floor = 0;
  #capacity;
  #seen = new Set();
  #bySecond = new Map();

  constructor(capacity) {
    this.#capacity = capacity;
  }

  has(fingerprint) {
    return this.#seen.has(fingerprint);
  }

  /** `staleBefore` is the date below which signatures are refused in any case. */
  add(signedAt, fingerprint, staleBefore) {
    if (!this.#bySecond.has(signedAt)) {
      this.#dropBefore(staleBefore);
      this.#bySecond.set(signedAt, []);
    }
    this.#bySecond.get(signedAt).push(fingerprint);
    this.#seen.add(fingerprint);
    if (this.#seen.size > this.#capacity) {
      this.floor = Math.min(...this.#bySecond.keys()) + 1;
      this.#dropBefore(this.floor);
    }
  }

  #dropBefore(time) {
    for (const [signedAt, fingerprints] of this.#bySecond) {
      if (signedAt >= time) continue;
      for (const fingerprint of fingerprints) this.#seen.delete(fingerprint);
      this.#bySecond.delete(signedAt);
    }
  }
}
