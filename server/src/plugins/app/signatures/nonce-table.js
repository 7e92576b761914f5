/**
 * Nonces seen, grouped by the second of their signature. When it is full it drops its oldest
 * second, and `floor` rises past it: nothing dated below the floor may be accepted.
 */
export class NonceTable {
  floor = 0;
  size = 0;
  #capacity;
  #bySecond = new Map();

  constructor(capacity) {
    this.#capacity = capacity;
  }

  has(signedAt, fingerprint) {
    return this.#bySecond.get(signedAt)?.has(fingerprint) ?? false;
  }

  /** `staleBefore` is the date below which signatures are refused in any case. */
  add(signedAt, fingerprint, staleBefore) {
    if (!this.#bySecond.has(signedAt)) {
      this.#dropBefore(staleBefore);
      this.#bySecond.set(signedAt, new Set());
    }
    this.#bySecond.get(signedAt).add(fingerprint);
    this.size += 1;
    if (this.size > this.#capacity) {
      this.floor = Math.min(...this.#bySecond.keys()) + 1;
      this.#dropBefore(this.floor);
    }
  }

  #dropBefore(time) {
    for (const [signedAt, fingerprints] of this.#bySecond) {
      if (signedAt >= time) continue;
      this.size -= fingerprints.size;
      this.#bySecond.delete(signedAt);
    }
  }
}
