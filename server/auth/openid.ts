import axios from 'axios';
import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import type { OpenIdEndpoints, Provider } from './providers.ts';

/** Whom a provider vouched for. */
export interface Verified {
  subject: string;
  name?: string;
  refreshToken?: string;
}

const configurationSchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url(),
  jwks_uri: z.url(),
});
type Configuration = OpenIdEndpoints & { keys: JWTVerifyGetKey };

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });
const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string(), name: z.string().optional() });

const http = axios.create({ timeout: 10_000, maxRedirects: 0 });
const configurations = new WeakMap<Provider, Configuration>();

async function configurationOf(provider: Provider): Promise<Configuration> {
  const known = configurations.get(provider);
  if (known) return known;
  const endpoints =
    typeof provider.endpoints === 'string'
      ? configurationSchema.parse((await http.get(provider.endpoints)).data)
      : provider.endpoints;
  const configuration = { ...endpoints, keys: createRemoteJWKSet(new URL(endpoints.jwks_uri)) };
  configurations.set(provider, configuration);
  return configuration;
}

async function postAsClient(
  provider: Provider,
  url: string,
  fields: Record<string, string>,
): Promise<unknown> {
  const client = { client_id: provider.clientId, client_secret: await provider.clientSecret() };
  return (await http.post(url, new URLSearchParams({ ...client, ...fields }))).data;
}

export async function authorizationUrl(provider: Provider, state: string, nonce: string): Promise<string> {
  const query = new URLSearchParams({
    ...provider.authorization,
    response_type: 'code',
    client_id: provider.clientId,
    redirect_uri: provider.callbackUrl,
    state,
    nonce,
  });
  return `${(await configurationOf(provider)).authorization_endpoint}?${query}`;
}

/** Exchanges the provider's code, and checks the token's signature, issuer, audience, expiry and nonce. */
export async function verifyCode(provider: Provider, code: string, nonce: string): Promise<Verified> {
  const { token_endpoint, keys } = await configurationOf(provider);
  const grant = { grant_type: 'authorization_code', code, redirect_uri: provider.callbackUrl };
  const tokens = tokensSchema.parse(await postAsClient(provider, token_endpoint, grant));
  const { payload } = await jwtVerify(tokens.id_token, keys, {
    algorithms: ['RS256'],
    issuer: provider.issuers,
    audience: provider.clientId,
    requiredClaims: ['exp'],
    clockTolerance: 30,
  });
  const claims = claimsSchema.parse(payload);
  if (claims.nonce !== nonce) throw new Error('The token was made for another sign-in.');
  return { subject: claims.sub, name: claims.name, refreshToken: tokens.refresh_token };
}

export async function revokeToken(provider: Provider, token: string): Promise<void> {
  const { revocation_endpoint } = await configurationOf(provider);
  await postAsClient(provider, revocation_endpoint, { token, token_type_hint: 'refresh_token' });
}
