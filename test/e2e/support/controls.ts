import type { Page } from '@playwright/test';

// Covered screens stay in the document, so these take the last match: the topmost screen or sheet.

export async function clickButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).last().click();
  }
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}
