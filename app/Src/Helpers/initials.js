const NOT_A_NAME = /^(the|of|and|lodge|no|st|bro|brother|[vrm]?w(or)?(bro)?|dr|mr|sir|rev)$/i;

/** Up to two letters that stand for a lodge or a member, leaving out titles and numbers. */
export function initialsOf(name = '') {
  const words = name.match(/\p{L}[\p{L}\p{M}'’-]*/gu) ?? [];
  const telling = words.filter((word) => !NOT_A_NAME.test(word));
  const [first = '', ...others] = (telling.length > 0 ? telling : words).map(([letter]) => letter);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
