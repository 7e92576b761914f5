// The mark: one cord, tied in a threefold knot that has no end. Drawn around (0, 0), about 100 in radius.

const SAMPLES = 3600;
const CORD = 21;
const GAP = 4.5;
const STRANDS = 60;

function pointAt(turn) {
  return {
    x: 26 * Math.sin(turn) + 62 * Math.sin(2 * turn),
    y: 26 * Math.cos(turn) - 62 * Math.cos(2 * turn),
    height: Math.sin(3 * turn),
  };
}

/** Points along the cord, each with its heading and its distance from the start. */
function traceCord() {
  let along = 0;
  return Array.from({ length: SAMPLES }, (_, index) => {
    const [here, next] = [index, index + 1].map((step) => pointAt((2 * Math.PI * step) / SAMPLES));
    const [dx, dy] = [next.x - here.x, next.y - here.y];
    const point = { ...here, along, heading: (Math.atan2(dy, dx) * 180) / Math.PI };
    along += Math.hypot(dx, dy);
    return point;
  });
}

const cord = traceCord();
const strands = Array.from({ length: STRANDS }, (_, index) =>
  cord.find(({ along }) => along >= (cord.at(-1).along * index) / STRANDS),
);

function lineWhere(holds, width, colour) {
  const steps = cord.map((point, index) => {
    const joined = index > 0 && holds(cord[index - 1]);
    return holds(point) ? `${joined ? 'L' : 'M'}${point.x} ${point.y}` : '';
  });
  return `<path d="${steps.join('')}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
}

const STRAND =
  'M-15.5 -8.6C-8 -12.5 -1.5 -10.5 3.6 -4.4S11 6 15.5 8.6C8 12.5 1.5 10.5 -3.6 4.4S-11 -6 -15.5 -8.6Z';

const strandsWhere = (holds, colour) =>
  strands
    .filter(holds)
    .map(
      ({ x, y, heading }) =>
        `<path d="${STRAND}" fill="${colour}" transform="translate(${x} ${y}) rotate(${heading})"/>`,
    )
    .join('');

/** The knot in one paint. `plain` leaves out the twist, which is lost at a status bar's size. */
export function drawKnot(paint, { plain } = {}) {
  const draw = (holds) => (plain ? lineWhere(holds, CORD, '#fff') : strandsWhere(holds, '#fff'));
  const gap = plain ? 2 * GAP : GAP;
  return `
    <mask id="knot">
      ${draw(({ height }) => height <= 0)}
      ${lineWhere(({ height }) => height > 0.5, CORD + 2 * gap, '#000')}
      ${draw(({ height }) => height > -0.35)}
    </mask>
    <rect x="-105" y="-105" width="210" height="210" fill="${paint}" mask="url(#knot)"/>`;
}
