import { COVERED_SCREEN } from './display.js';

/** Text that is cut off, spills out of its box, or has so little room that a short word breaks. */
export const layoutFaults = (page) => page.evaluate(findLayoutFaults, COVERED_SCREEN);

// Runs in the page, so it can use nothing from outside itself.
function findLayoutFaults(coveredScreen) {
  const SLACK = 1.5;
  const WORDS_BUT_NOT_ICONS = /[^\s\p{Private_Use}]+/gu;
  const SHORT_WORD = /^\p{Script=Latin}{2,9}[.,:?!]?$/u;
  // A font's box is taller than its letters, and may overhang a tight line unharmed.
  const OVERHANG_IN_EM = 0.35;
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function wordsOf(node) {
    return [...node.data.matchAll(WORDS_BUT_NOT_ICONS)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return { word, boxes: [...range.getClientRects()] };
    });
  }

  function extentOf(boxes, element) {
    const { fontSize, webkitLineClamp } = getComputedStyle(element);
    if (Number(webkitLineClamp) >= 2) return element.getBoundingClientRect().toJSON();
    const overhang = parseFloat(fontSize) * OVERHANG_IN_EM;
    const edges = (side) => boxes.map((box) => box[side]);
    return {
      left: Math.min(...edges('left')),
      right: Math.max(...edges('right')),
      top: Math.min(...edges('top')) + overhang,
      bottom: Math.max(...edges('bottom')) - overhang,
    };
  }

  function faultAlong([start, end, overflow], extent, element) {
    let floating = false;
    for (let holder = element; holder !== document.documentElement; holder = holder.parentElement) {
      const style = getComputedStyle(holder);
      if (style.display === 'inline' || style.display === 'contents') continue;
      const box = holder.getBoundingClientRect();
      const outside = extent[start] < box[start] - SLACK || extent[end] > box[end] + SLACK;
      if (scrolls(style[overflow])) extent = box;
      else if (outside && style[overflow] !== 'visible') return 'is cut off';
      else if (outside && !floating) return 'spills out of its box';
      floating ||=
        style.position === 'absolute' || style.position === 'fixed' || style.transform !== 'none';
    }
    return null;
  }

  function faultOf(node) {
    const element = node.parentElement;
    const seen = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!seen || element.closest(`${coveredScreen}, [inert], svg, textarea`)) return null;

    const words = wordsOf(node);
    const boxes = words.flatMap((word) => word.boxes);
    if (boxes.length === 0) return null;
    const extent = extentOf(boxes, element);
    const sideways = faultAlong(['left', 'right', 'overflowX'], extent, element);
    if (sideways) return `${sideways} at the side`;
    const upright = faultAlong(['top', 'bottom', 'overflowY'], extent, element);
    if (upright) return `${upright} at the top or foot`;
    const broken = words.find(
      ({ word, boxes: parts }) =>
        SHORT_WORD.test(word) && parts.some(({ top }) => top !== parts[0].top),
    );
    return broken && `has "${broken.word}" broken across lines`;
  }

  const faults = new Set();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const fault = faultOf(texts.currentNode);
    if (fault) faults.add(`The text "${texts.currentNode.data.slice(0, 60)}" ${fault}`);
  }
  return [...faults];
}
