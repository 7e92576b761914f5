const MOST = 30;
const STEPS = [1, 5, 10, 20, 50, 100, 500];

/** Stands in for the contents of a book that has none: its first page, its last, and some between. */
export function landmarksOf(pageCount) {
  const step = STEPS.find((each) => pageCount / each <= MOST) ?? STEPS.at(-1);
  const between = Array.from({ length: pageCount / step }, (_, index) => (index + 1) * step);
  return [...new Set([1, ...between, pageCount])].map((page) => ({ level: 1, page }));
}
