const TALLEST_PICTURE = 4000;

// Screens under the top one stay in the page, hidden only from screen readers. Labels and
// ornaments are hidden in the same way, but hold no control or heading.
export const COVERED_SCREEN = '[aria-hidden="true"]:has([role="button"], [role="heading"])';

export const LOOKS = {
  light: { width: 390, height: 844, fontScale: 1, dark: false },
  dark: { width: 390, height: 844, fontScale: 1, dark: true },
  large: { width: 320, height: 568, fontScale: 2, dark: false },
};

/** Waits until fonts and pictures are in, and the page has stood still for a few frames. */
export const settle = (page) =>
  page.evaluate(async () => {
    const STILL_FRAMES = 4;
    const MOST_FRAMES = 120;
    let still = 0;
    const changes = new MutationObserver(() => (still = 0));
    changes.observe(document, { subtree: true, childList: true, attributes: true });
    const ending = (animation) =>
      animation.playState === 'running' && animation.effect.getTiming().iterations !== Infinity;
    const loading = (image) => !image.complete && image.checkVisibility();

    for (let frame = 0; frame < MOST_FRAMES && still < STILL_FRAMES; frame += 1) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      const busy = document.getAnimations().some(ending) || [...document.images].some(loading);
      still = busy ? 0 : still + 1;
    }
    changes.disconnect();
  });

const findScrollers = (page) =>
  page.evaluateHandle(() =>
    [...document.querySelectorAll('div, ul')]
      .filter((each) => each.scrollHeight > each.clientHeight + 1)
      .filter((each) => /auto|scroll/.test(getComputedStyle(each).overflowY))
      .filter((each) => !each.closest('[aria-hidden="true"]'))
      .map((element) => ({ element, top: element.scrollTop })),
  );

/** Notes how far everything is scrolled, and gives a function that puts it back. */
export async function rememberScrolling(page) {
  const scrollers = await findScrollers(page);
  return () =>
    scrollers.evaluate((all) => all.forEach(({ element, top }) => (element.scrollTop = top)));
}

/** Makes the screen tall enough to show all that scrolls. False if nothing does. */
export async function unroll(page) {
  const scrollers = await findScrollers(page);
  const hidden = await scrollers.evaluate((all) =>
    Math.max(0, ...all.map(({ element }) => element.scrollHeight - element.clientHeight)),
  );
  if (hidden === 0) return false;
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + hidden, TALLEST_PICTURE) });
  await settle(page);
  return true;
}
