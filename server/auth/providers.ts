import { createPrivateKey, type KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';

import type { Platform } from '../../model/auth/session.model.ts';
import { oncePer } from '../memo.ts';
import type { Settings } from '../settings.ts';

export type OpenIdEndpoints = Record<
  'authorization_endpoint' | 'token_endpoint' | 'revocation_endpoint' | 'jwks_uri',
  string
>;

export interface Provider {
  name: Platform;
  /** Its endpoints, or the address of the OpenID configuration that names them. */
  endpoints: OpenIdEndpoints | string;
  /** Pinned: Apple's configuration has named another issuer than its tokens did. */
  issuers: string[];
  clientId: string;
  clientSecret: () => Promise<string>;
  callbackUrl: string;
  authorization: Record<string, string>;
}

function required(settings: Settings, name: keyof Settings, by: keyof Settings): string {
  if (!settings[name]) throw new Error(`Bad setting. ${by} is set, so ${name} is needed too.`);
  return String(settings[name]);
}

const callbackOf = (settings: Settings, name: Platform, by: keyof Settings): string =>
  new URL(`/api/auth/${name}/callback`, required(settings, 'PUBLIC_URL', by)).href;

/** An env file often holds the key on one line, with `\n` for each break. */
function appleKeyOf(pem: string): KeyObject {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Another kind of key');
    return key;
  } catch (cause) {
    throw new Error(
      'Bad setting. APPLE_PRIVATE_KEY must be the whole text of the .p8 file, a P-256 private key.',
      { cause },
    );
  }
}

function apple(settings: Settings, clientId: string): Provider {
  const url = settings.APPLE_URL ?? 'https://appleid.apple.com';
  const teamId = required(settings, 'APPLE_TEAM_ID', 'APPLE_CLIENT_ID');
  const keyId = required(settings, 'APPLE_KEY_ID', 'APPLE_CLIENT_ID');
  const privateKey = appleKeyOf(required(settings, 'APPLE_PRIVATE_KEY', 'APPLE_CLIENT_ID'));
  return {
    name: 'apple',
    // Fixed: the address of Apple's configuration has been known to redirect.
    endpoints: {
      authorization_endpoint: `${url}/auth/authorize`,
      token_endpoint: `${url}/auth/token`,
      revocation_endpoint: `${url}/auth/revoke`,
      jwks_uri: `${url}/auth/keys`,
    },
    issuers: [url],
    clientId,
    clientSecret: async () =>
      new SignJWT({ iss: teamId, sub: clientId, aud: url })
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(privateKey),
    callbackUrl: callbackOf(settings, 'apple', 'APPLE_CLIENT_ID'),
    // Asking for any scope makes Apple answer with a form post.
    authorization: { scope: 'name', response_mode: 'form_post' },
  };
}

function google(settings: Settings, clientId: string): Provider {
  const url = settings.GOOGLE_URL ?? 'https://accounts.google.com';
  const secret = required(settings, 'GOOGLE_CLIENT_SECRET', 'GOOGLE_CLIENT_ID');
  return {
    name: 'google',
    endpoints: `${url}/.well-known/openid-configuration`,
    issuers: [url, new URL(url).host],
    clientId,
    clientSecret: async () => secret,
    callbackUrl: callbackOf(settings, 'google', 'GOOGLE_CLIENT_ID'),
    // Offline access yields the refresh token that account deletion revokes.
    authorization: { scope: 'openid profile', access_type: 'offline', prompt: 'select_account' },
  };
}

/** The providers that the operator has set up. Throws if one is only half set up. */
export const providersOf = oncePer((settings: Settings): Provider[] => [
  ...(settings.APPLE_CLIENT_ID ? [apple(settings, settings.APPLE_CLIENT_ID)] : []),
  ...(settings.GOOGLE_CLIENT_ID ? [google(settings, settings.GOOGLE_CLIENT_ID)] : []),
]);
