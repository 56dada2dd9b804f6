import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

// Covered screens stay in the document, so these take the last match: the topmost screen or sheet.

export async function clickButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await getButton(page, name).last().click();
  }
}

export function openTab(page: Page, name: string): Promise<void> {
  return getTab(page, name).last().click();
}

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

export async function openClient(page: Page, name: string): Promise<void> {
  await openTab(page, 'Clients');
  await findText(page, new RegExp(`^${name}$`)).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Presses the intake's Continue button and waits for the step with `title`. */
export async function continueToStep(page: Page, title: string): Promise<void> {
  await clickButtons(page, /^Continue/);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
