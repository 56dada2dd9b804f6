import {
  type BrowserContext,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import type { Schemas } from '../../../src/services/api/types';
import { getApiUrl } from '../../support/accounts';

const TRANSITION_WAIT_MS = 400;

type OpenOptions = {
  /** A deep link that launches the app, such as "kasrat://invite/K7QM3X". */
  link?: string;
  /** Runs before the app loads, for example to intercept requests. */
  prepare?: (page: Page) => Promise<unknown>;
  /** The bar is hidden by default, so that screenshots show the product alone. */
  hasTestLogins?: boolean;
};

type OpenApp = (
  account?: Schemas['SignInResponse'],
  options?: OpenOptions
) => Promise<Page>;

/** `openApp(account?)` opens the preview on a new phone. An uncaught error fails the test. */
export const test = base.extend<{ openApp: OpenApp }>({
  async openApp({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (account, { link, prepare, hasTestLogins } = {}) => {
      const origin = String(process.env.PREVIEW_URL);
      const credentials =
        account &&
        JSON.stringify({ userId: account.user.id, token: account.token });
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: credentials
            ? [
                {
                  origin,
                  localStorage: [{ name: 'credentials', value: credentials }],
                },
              ]
            : [],
        },
      });
      contexts.push(context);
      await context.addInitScript((url) => {
        globalThis.previewApiBaseUrl = url;
      }, getApiUrl());
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await prepare?.(page);
      await page.goto(
        link ? `${origin}/?${new URLSearchParams({ link })}` : origin
      );
      if (!hasTestLogins) {
        await page.addStyleTag({
          content: '[data-testid="test-login-bar"] { display: none }',
        });
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** Writes `screenshots/<width>x<height>/<name>.png` when `SCREENSHOTS` is set. */
export async function takeScreenshot(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize();
  if (process.env.SCREENSHOTS && viewport) {
    // A phone has no hover state.
    await page.mouse.move(0, 0);
    await page.waitForTimeout(TRANSITION_WAIT_MS);
    await page.screenshot({
      path: `screenshots/${viewport.width}x${viewport.height}/${name}.png`,
    });
  }
}

/** Opens a `DateTimeField` and picks "2027-01-11" or "07:00". */
export async function pickDateTime(
  page: Page,
  label: string,
  value: string
): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  await page.getByLabel('Picker value').fill(value);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(page.getByLabel('Picker value')).toBeHidden();
}

function matchApiPath(pathPattern: RegExp) {
  return (url: URL) =>
    url.origin === getApiUrl() && pathPattern.test(url.pathname);
}

/** Holds matching API requests, for a loading state. Returns the function that releases them. */
export async function holdRequests(
  page: Page,
  pathPattern: RegExp
): Promise<() => void> {
  const { promise: released, resolve: release } =
    Promise.withResolvers<undefined>();
  await page.route(matchApiPath(pathPattern), async (route) => {
    await released;
    await route.fallback();
  });
  return () => release(undefined);
}

/** Answers matching API requests with 503. Returns the function that ends the failure. */
export async function failRequests(
  page: Page,
  pathPattern: RegExp
): Promise<() => Promise<void>> {
  const matcher = matchApiPath(pathPattern);
  await page.route(matcher, (route) =>
    route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'unavailable', message: 'failed by the test' },
    })
  );
  return () => page.unroute(matcher);
}

export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}
