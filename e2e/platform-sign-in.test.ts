import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { startOpenIdProvider } from '../server/auth/testing/openid-provider.ts';
import { assertAccessible, press, screenshot, see, startApp } from './testing/browser.ts';

const provider = await startOpenIdProvider();
const app = await startApp({ env: { ...provider.env, DEV_SIGN_IN: '0' } });
after(() => Promise.all([app.stop(), provider.stop()]));
afterEach(async () => {
  Object.assign(provider, { claims: {}, idToken: undefined });
  await app.closePages();
});

/** Presses a provider's button, and then `choice` in its window. */
async function answer(page, name, choice) {
  await page.context().route(`${provider.url}/**`, (route) => route.continue());
  const [popup] = await Promise.all([page.waitForEvent('popup'), press(page, `Sign in with ${name}`)]);
  await Promise.all([popup.waitForEvent('close'), press(popup, choice)]);
}

for (const name of ['Apple', 'Google']) {
  test(`${name}: cancelling shows no error, and a new viewer then reaches Onboarding`, async () => {
    const page = await app.open();
    await answer(page, name, 'Cancel');
    await page.getByRole('button', { name: `Sign in with ${name}`, disabled: false }).waitFor();
    assert.equal(await page.getByRole('alert').count(), 0);
    await assertAccessible(page);
    await screenshot(page, 'platform-sign-in');

    await answer(page, name, 'Continue');
    await page.waitForURL('/onboarding');
  });
}

test('a returning viewer goes to Discover', async () => {
  provider.claims = { sub: 'returning' };
  const first = await app.open();
  await answer(first, 'Google', 'Continue');
  await press(first, 'Skip');
  await first.waitForURL('/');

  const second = await app.open();
  await answer(second, 'Google', 'Continue');
  await second.getByRole('tab', { name: 'Library' }).waitFor();
  assert.equal(new URL(second.url()).pathname, '/');
});

for (const [fault, arrange] of Object.entries({
  'for another audience': () => (provider.claims = { aud: 'another-app' }),
  'that has expired': () => (provider.claims = { exp: Math.floor(Date.now() / 1000) - 120 }),
  'that is replayed': () => (provider.idToken = provider.issued.at(-1).id_token),
})) {
  test(`a token ${fault} leaves the viewer on Sign-in, told so`, async () => {
    if (fault.includes('replayed')) await answer(await app.open(), 'Google', 'Continue');
    arrange();
    const page = await app.open();
    await answer(page, 'Google', 'Continue');
    await see(page, 'That sign-in could not be confirmed.');
    assert.equal(new URL(page.url()).pathname, '/sign-in');
  });
}
