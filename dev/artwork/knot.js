// The mark: one cord in a threefold knot that has no end. Drawn around (0, 0), 100 in radius.

const SAMPLES = 7200;
const CORD = 22;
const GAP = 4;
const GROOVES = 54;
const GROOVE = 2.2;
const TWIST = 13;

const range = (length, make) => Array.from({ length }, (_, index) => make(index));

const pointAt = (turn) => ({
  x: 28 * Math.sin(turn) + 61 * Math.sin(2 * turn),
  y: 28 * Math.cos(turn) - 61 * Math.cos(2 * turn),
  height: Math.sin(3 * turn),
});

/** Points along the cord, each with its heading and its distance from the start. */
function traceCord() {
  let along = 0;
  return range(SAMPLES + 1, (index) => {
    const [here, next] = [index, index + 1].map((step) => pointAt((2 * Math.PI * step) / SAMPLES));
    const [dx, dy] = [next.x - here.x, next.y - here.y];
    const point = { ...here, along, heading: Math.atan2(dy, dx) };
    along += Math.hypot(dx, dy);
    return point;
  });
}

const cord = traceCord();
const cordLength = cord.at(-1).along;
const pointAlong = (distance) =>
  cord.find(({ along }) => along >= (distance + cordLength) % cordLength);

/** The near half of one turn of a helix around the cord: the line between two strands. */
const grooveAt = (distance) =>
  range(25, (index) => {
    const reach = index / 12 - 1;
    const { x, y, heading, height } = pointAlong(distance + TWIST * reach);
    const across = ((CORD + GROOVE) / 2) * Math.sin((reach * Math.PI) / 2);
    return { x: x - across * Math.sin(heading), y: y + across * Math.cos(heading), height };
  });

const grooves = range(GROOVES, (index) => grooveAt((cordLength * index) / GROOVES));

function strokeAbove(lowest, points, width, colour) {
  const steps = points.map(({ x, y, height }, index) =>
    height > lowest ? `${points[index - 1]?.height > lowest ? 'L' : 'M'}${x} ${y}` : '',
  );
  return `<path d="${steps.join('')}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
}

/** The knot in one paint. `plain` leaves out the twist, which is lost at a status bar's size. */
export function drawKnot(paint, { plain } = {}) {
  const cordAbove = (lowest) =>
    strokeAbove(lowest, cord, CORD, '#fff') +
    (plain ? [] : grooves)
      .map((groove) => strokeAbove(lowest - 0.1, groove, GROOVE, '#000'))
      .join('');
  return `
    <mask id="knot">
      ${cordAbove(-2)}
      ${strokeAbove(0.2, cord, CORD + GAP * (plain ? 4 : 2), '#000')}
      ${cordAbove(0.1)}
    </mask>
    <rect x="-105" y="-105" width="210" height="210" fill="${paint}" mask="url(#knot)"/>`;
}
