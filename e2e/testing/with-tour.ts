// Runs a command beside a real server that is ready for a tour of every screen. TOUR describes both.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startTestServer } from '../../server/testing/test-server.ts';
import { prepareTour } from './tour.ts';

const server = await startTestServer();
const { viewer, addresses } = await prepareTour(server);
await viewer.call('PATCH', '/profile', { onboarded: true });
const TOUR = JSON.stringify({ session: { token: viewer.token, uid: viewer.uid }, addresses });

const [program, ...args] = process.argv.slice(2);
const env = { ...process.env, TOUR, EXPO_PUBLIC_API_URL: server.url };
const [code] = await once(spawn(program, args, { stdio: 'inherit', env }), 'exit');
await server.stop();
process.exitCode = code ?? 1;
