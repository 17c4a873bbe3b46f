import { exportPKCS8, generateKeyPair } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';

import { freePort } from '../../testing/free-port.ts';

const form = (method: string, action: string, label: string, fields: Record<string, string>) =>
  `<form method="${method}" action="${action}">${Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${name}" value='${value}'>`)
    .join('')}<button>${label}</button></form>`;

/**
 * One local OpenID provider that plays Apple and Google, at Apple's fixed paths. It adds what the mock lacks:
 * a consent page that can be cancelled, Apple's form post, and a record of revocations.
 */
export async function startOpenIdProvider() {
  const mock = new OAuth2Server(undefined, undefined, {
    endpoints: { token: '/auth/token', jwks: '/auth/keys' },
  });
  await mock.issuer.keys.generate('RS256');
  await mock.start(0, '127.0.0.1');
  const url = (mock.issuer.url = `http://127.0.0.1:${mock.address().port}`);
  const appleKeys = await generateKeyPair('ES256', { extractable: true });
  const port = await freePort();

  const provider = {
    url,
    appleKey: appleKeys.publicKey,
    /** Laid over the claims of the next tokens. */
    claims: {} as Record<string, unknown>,
    /** Sent in place of the next ID tokens. */
    idToken: undefined as string | undefined,
    discoveries: 0,
    issued: [] as any[],
    revoked: [] as any[],
    /** The settings of a server that trusts this provider. */
    env: {
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      GOOGLE_URL: url,
      GOOGLE_CLIENT_ID: 'google-client',
      GOOGLE_CLIENT_SECRET: 'google-secret',
      APPLE_URL: url,
      APPLE_CLIENT_ID: 'apple-services-id',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: await exportPKCS8(appleKeys.privateKey),
    },
    /** The code that consent to this authorization request yields. */
    async codeFor(query: URLSearchParams) {
      const answer = await fetch(`${url}/authorize?${query}`, { redirect: 'manual' });
      return new URL(answer.headers.get('location')!).searchParams.get('code')!;
    },
    stop: () => mock.stop(),
  };

  mock.service.on('beforeWellKnownOpenIdConfiguration', ({ body }) => {
    provider.discoveries++;
    Object.assign(body, {
      authorization_endpoint: `${url}/auth/authorize`,
      revocation_endpoint: `${url}/auth/revoke`,
    });
  });
  mock.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, provider.claims));
  mock.service.on('beforeResponse', ({ body }) => {
    body.id_token = provider.idToken ?? body.id_token;
    provider.issued.push(body);
  });
  mock.service.addRoute('POST', '/auth/revoke', (request, response) => {
    provider.revoked.push(request.body);
    response.end();
  });
  mock.service.addRoute('GET', '/auth/authorize', async (request, response) => {
    const query = new URL(request.url!, url).searchParams;
    const [state, callback] = [query.get('state')!, query.get('redirect_uri')!];
    const posts = query.get('response_mode') === 'form_post';
    const user = posts && { user: JSON.stringify({ name: { firstName: 'Apple viewer' } }) };
    const method = posts ? 'post' : 'get';
    response.setHeader('content-type', 'text/html');
    response.end(
      form(method, callback, 'Continue', { state, code: await provider.codeFor(query), ...user }) +
        form(method, callback, 'Cancel', {
          state,
          error: posts ? 'user_cancelled_authorize' : 'access_denied',
        }),
    );
  });
  return provider;
}
