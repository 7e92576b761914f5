import axe from 'axe-core';

const describe = ({ id, help }, { html, any, all, none }) =>
  `axe ${id}: ${help}. ${[...any, ...all, ...none][0]?.message} ` +
  html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);

/** What axe-core finds on the page, by all of its rules or by `rules` alone. */
export async function axeFaults(page, rules) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    { resultTypes: ['violations'], selectors: false, ...(rules && { runOnly: rules }) },
  );
  return violations.flatMap((rule) => rule.nodes.map((node) => describe(rule, node)));
}
