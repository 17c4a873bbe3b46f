import assert from 'node:assert/strict';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import {
  chromium,
  type BrowserContextOptions,
  type BrowserContext,
  type Page,
  type Request,
} from 'playwright-core';

import type { ApiClient } from '../../server/testing/api-client.ts';
import { startTestServer } from '../../server/testing/test-server.ts';
import { findChromium } from './chromium.ts';
import { eventually } from './device.ts';

export interface PhoneOptions extends BrowserContextOptions {
  /** Opens the app signed in as this viewer, past Onboarding. Without one it opens signed out. */
  viewer?: ApiClient;
}

const callsOf = new WeakMap<BrowserContext, Set<Request>>();

/** Waits until the device has had no call under way for half a second. */
export async function untilQuiet(page: Page): Promise<void> {
  let busyAt = Date.now();
  await eventually(() => {
    if (callsOf.get(page.context())?.size) busyAt = Date.now();
    return Date.now() - busyAt > 500;
  });
}

/** Chromium at the size of a small phone, on the web build of the server at `url`. */
export async function launchBrowser(url: string, args: string[] = []) {
  const browser = await chromium.launch({ executablePath: findChromium(), args });
  const pageErrors: string[] = [];
  /** Every request to another host. None of them is let through. */
  const blocked: { url: string; type: string }[] = [];

  /** Each call is a device of its own. For a second tab on one, use `page.context().newPage()`. */
  async function open(path = '/', { viewer, ...options }: PhoneOptions = {}): Promise<Page> {
    await viewer?.call('PATCH', '/profile', { onboarded: true });
    const session = viewer && { state: { session: { token: viewer.token, uid: viewer.uid } }, version: 0 };
    const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
    const context = await browser.newContext({
      baseURL: url,
      viewport: { width: 360, height: 740 },
      deviceScaleFactor: 2,
      hasTouch: true,
      locale: 'en-US',
      serviceWorkers: 'block',
      // The app writes the device's time zone to the profile.
      timezoneId: viewer?.profile.timeZone ?? 'UTC',
      storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
      ...options,
    });
    context.on('console', (message) => {
      // The app's error boundary catches what a screen throws, and React then only logs it.
      if (message.type() === 'error' && /^\w*Error: /.test(message.text())) pageErrors.push(message.text());
    });
    context.setDefaultTimeout(20_000);
    context.on('weberror', (error) => pageErrors.push(error.error().stack || error.error().message));
    await context.route(
      ({ protocol, origin }) => protocol.startsWith('http') && origin !== url,
      (route) => {
        blocked.push({ url: route.request().url(), type: route.request().resourceType() });
        return route.abort();
      },
    );
    const calls = new Set<Request>();
    callsOf.set(context, calls);
    // The app always keeps one call open, to hear of changes.
    context.on('request', (request) => request.url().includes('/list/revision?known') || calls.add(request));
    context.on('requestfinished', (request) => calls.delete(request));
    context.on('requestfailed', (request) => calls.delete(request));
    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  return {
    open,
    blocked,
    /** Closes every open device. Fails if a page threw. */
    async closePages() {
      await Promise.all(browser.contexts().map((context) => context.close()));
      assert.deepEqual(pageErrors.splice(0), [], 'A page threw an error');
    },
    /** Fails if a page threw. */
    async stop() {
      await browser.close();
      assert.deepEqual(pageErrors, [], 'A page threw an error');
    },
  };
}

/** A test server and a browser on it. `args` are for Chromium, such as those of its fake camera. */
export async function startApp({
  args,
  ...options
}: Parameters<typeof startTestServer>[0] & { args?: string[] } = {}) {
  const server = await startTestServer(options);
  const browser = await launchBrowser(server.url, args).catch(async (error) => {
    await server.stop();
    throw error;
  });
  return { ...browser, server, stop: () => browser.stop().finally(server.stop) };
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;

/** Waits for text that the viewer can see; screens left behind stay in the page, hidden. */
export function see(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Waits out fades, which would skew colours. A spinner never ends, so it is not waited for. */
async function settle(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const ending = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map((animation) => animation.finished));
  });
}

/** Saves `name-light.png` and `name-dark.png` in screenshots/, if SCREENSHOTS is set. */
export async function screenshot(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    await page.screenshot({
      path: join(import.meta.dirname, '../../screenshots', `${name}-${colorScheme}.png`),
    });
  }
}

/** Fails on anything that axe rates serious or critical, in the page or under a selector. */
export async function assertAccessible(page: Page, within = 'html'): Promise<void> {
  await settle(page);
  const { violations } = await new AxeBuilder({ page }).include(within).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const found = serious.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
  assert.deepEqual(found, []);
}
