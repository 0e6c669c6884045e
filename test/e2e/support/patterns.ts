import type {Page} from '@playwright/test';

export function getPatternCard(page: Page, title: string) {
  return page
    .getByTestId('pattern-card')
    .filter({has: page.getByText(title, {exact: true})});
}

export async function selectCategory(page: Page, name: string) {
  await page
    .getByRole('radiogroup', {name: 'Category'})
    .getByRole('radio', {name})
    .tap();
}
