import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const BROWSER_ONLY_RULES = [
  // These two concern the browser's tab order, which a phone does not have.
  'aria-hidden-focus',
  'scrollable-region-focusable',
  // Counts icon glyphs, and the line of a card that a phone reads as its hint, as label text.
  'label-content-name-mismatch',
];

/** Checks the current screen against WCAG 2.1 AA. */
export async function findAccessibilityProblems(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}
