const TITLE =
  /^(?:(?:(?:(?:most|right|very|rt|[mrv])[.∴ ]*)?(?:worshipful|wor|w)[.∴ ]*)?(?:brother|bro)|mr)[.∴ ]+/i;

/** A title changes as a brother advances, so it is no part of his name or his username. */
export const withoutTitle = (name) => name.replace(TITLE, '').replace(/[‘’]/g, "'");
