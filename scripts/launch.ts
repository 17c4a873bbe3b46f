// `npm start`, and with --phone `npm run phone`.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import '../server/lean-process.ts';
import '../server/quick-load.ts';
import { buildWeb } from './build.ts';
import { spawnExpo } from './expo.ts';

const { loadCatalog } = await import('../server/catalog-load/catalog-loader.ts');
const { needsStarter, STARTER } = await import('../server/catalog-load/starter.ts');
const { fail, openToServe, runServer } = await import('../server/run.ts');
const { readSettings } = await import('../server/settings.ts');

const PRIVATE_ADDRESS = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;
const VIRTUAL_INTERFACE = /^(docker|br-|veth|vEthernet|vmnet|utun|tun)/;

/** Where a phone on the same network finds this machine. */
function localNetworkAddress(): string {
  const found = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ address }) => PRIVATE_ADDRESS.test(address));
  if (!found)
    throw new Error(
      "No local network was found. Join the phone's Wi-Fi, or set HOST to this machine's address.",
    );
  return found.address;
}

/** Expo's dev server, which hands the app to Expo Go. It and this process end together. */
function startExpo(apiUrl: string): void {
  const { hostname } = new URL(apiUrl);
  const port = process.env.EXPO_PORT || '8081';
  const isLoopback = hostname.startsWith('127.');
  const expo = spawnExpo(['start', '--go', '--port', port, ...(isLoopback ? ['--localhost'] : [])], {
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
  });
  console.log(`In Expo Go, open exp://${hostname}:${port}, then scan the sign-in link's code from Sign-in.`);
  process.on('exit', () => expo.kill());
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
}

try {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const HOST = process.env.HOST || (phone ? localNetworkAddress() : '127.0.0.1');
  const settings = readSettings({
    ...process.env,
    HOST,
    // A public address means a proxy or a tunnel, whose callers may pass for this machine.
    DEV_SIGN_IN: process.env.DEV_SIGN_IN || (process.env.PUBLIC_URL ? '0' : '1'),
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
  const ctx = await openToServe(settings);
  await buildWeb();
  if (await needsStarter(ctx)) {
    console.log('Loading the starter catalogue…');
    await loadCatalog(ctx, STARTER);
  }
  const { url } = await runServer(ctx, { linkOwner: phone });
  if (phone) startExpo(url);
} catch (error) {
  fail(error);
}
