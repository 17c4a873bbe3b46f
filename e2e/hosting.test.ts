// From `npm run server` on an empty database to a friend on two devices, with no terminal but its first lines.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import type { Page } from 'playwright-core';

import { linkOf } from '../model/auth/link.model.ts';
import { spawnServer } from '../server/testing/server-process.ts';
import { createTestDatabase } from '../server/testing/test-database.ts';
import { assertAccessible, launchBrowser, press, screenshot, see } from './testing/browser.ts';

const database = await createTestDatabase();
const server = await spawnServer({ ...database.env, DEV_SIGN_IN: '' });
const browser = await launchBrowser(server.url);
after(() => browser.stop().finally(() => server.stop().then(database.drop)));

let owner: Page, phone: Page, tablet: Page;

async function look(page: Page, name: string) {
  await assertAccessible(page);
  await screenshot(page, `hosting-${name}`);
}

async function join(page: Page, name: string, action: string) {
  await page.getByLabel('Your name').fill(name);
  await press(page, action);
  await press(page, 'Skip');
  await press(page, 'Profile', 'tab');
  await see(page, name);
}

async function takeLink(page: Page, picture?: string) {
  const url = await page.getByText(/\/join#/).innerText();
  if (picture) await look(page, picture);
  await press(page, 'Close');
  return url;
}

async function assertRefused(url: string) {
  const page = await browser.open(url);
  await see(page, "This link doesn't work");
  await page.context().close();
}

test('the printed link makes its opener the owner, once', async () => {
  const url = await server.printed(/\/join#/);
  owner = await browser.open('/');
  await see(owner, 'Ask whoever runs this server for an invitation');
  await look(owner, 'sign-in');
  await owner.goto(url);
  await see(owner, 'This server has no owner');
  await look(owner, 'owner-link');
  await join(owner, 'Host', 'Become the owner');
  await press(owner, /^Server/);
  await see(owner, 'Invite a friend');
  await assertRefused(url);
});

test('an invitation makes one account, which is not the owner', async () => {
  await press(owner, /^Invite a friend/);
  const url = await takeLink(owner, 'invitation');
  await see(owner, '1 unused invitation');
  await look(owner, 'server');
  phone = await browser.open(url);
  await join(phone, 'Friend', 'Join');
  assert.equal(await phone.getByRole('button', { name: /^Server/ }).count(), 0);
  await assertRefused(url);
  await assertRefused(linkOf(server.url, 'f'.repeat(43)));
});

test('the friend adds a second device by pasting its link, and then signs that device out', async () => {
  await press(phone, /^Devices/);
  await press(phone, 'Add a device');
  const url = await takeLink(phone);

  tablet = await browser.open('/');
  await press(tablet, 'Use a link or QR code');
  await tablet.getByLabel('Or paste the link').fill(`Here: ${url}.`);
  await look(tablet, 'paste');
  await press(tablet, 'Continue');
  await see(tablet, 'Sign in as Friend');
  await look(tablet, 'device-link');
  await press(tablet, 'Sign in');
  await press(tablet, 'Profile', 'tab');
  await see(tablet, 'Friend');
  assert.ok(!tablet.url().includes('#'));

  await phone.reload();
  await see(phone, /^Last used /);
  await look(phone, 'devices');
  await press(phone, /^Sign out Chrome/);
  await press(phone, 'Sign out');
  await phone.getByText(/^Last used /).waitFor({ state: 'detached' });
  await tablet.reload();
  await tablet.waitForURL('/sign-in');
});

test('the owner grants Pro, and gives a link to a friend who signed out of their last device', async () => {
  await phone.goto('/profile');
  await phone.getByRole('button', { name: /^Devices\s*1/ }).waitFor();
  await press(phone, 'Sign out');
  await see(phone, 'This is your only device');
  await press(phone, 'Sign out anyway');
  await phone.waitForURL('/sign-in');

  await press(owner, /^Accounts/);
  await see(owner, 'Signed in nowhere');
  await look(owner, 'accounts');
  await press(owner, /^Friend/);
  await press(owner, /^Pro/, 'switch');
  await look(owner, 'account');
  await press(owner, 'Make a sign-in link');
  await phone.goto(await takeLink(owner));
  await press(phone, 'Sign in');
  await press(phone, 'Profile', 'tab');
  await see(phone, '0 of 200');
});

test('when the owner deletes their account, a new link makes a signed-in viewer the owner', async () => {
  const printed = server.output.length;
  await owner.goto('/profile');
  await press(owner, 'Delete account');
  await press(owner, 'Delete for good');
  await phone.goto(await server.printed(/\/join#/, printed));
  await see(phone, 'This link makes Friend its owner.');
  await press(phone, 'Become the owner');
  await see(phone, 'Invite a friend');
});

test('the web app can be installed to a home screen', async () => {
  const devtools = await phone.context().newCDPSession(phone);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data!);
  assert.deepEqual([errors, display], [[], 'standalone']);
  for (const { src } of icons)
    assert.equal((await fetch(server.url + src)).headers.get('content-type'), 'image/png');
});
