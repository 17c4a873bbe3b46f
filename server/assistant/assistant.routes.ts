import { PassThrough } from 'node:stream';

import { assistantApi } from '../../model/assistant/assistant.endpoints.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { refundAbandoned } from './abandoned.ts';
import { acceptQuestion, type Reply } from './exchange.service.ts';
import { clearThread, readNews, readThread } from './thread.service.ts';
import { usageOf } from './usage.service.ts';

const PING_MS = 10_000;
const STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
};

/** The answer is finished and stored even if the viewer has gone, so it waits for them in the thread. */
async function streamReply(ctx: Context, stream: PassThrough, reply: Reply): Promise<void> {
  const send = (data: unknown, event?: string): void =>
    void stream.write(`${event ? `event: ${event}\n` : ''}data: ${JSON.stringify(data)}\n\n`);
  // A slow model may be silent for longer than a proxy or the app waits.
  const ping = setInterval(() => send({}, 'ping'), PING_MS);
  try {
    send(await reply((text) => send({ text })), 'done');
  } catch (error) {
    if (error instanceof Refusal) return send({ code: error.code, message: error.message }, 'failed');
    ctx.log.error({ err: error }, 'An answer failed');
    send({ code: 'server_error', message: 'Something went wrong on the server. Try again.' }, 'failed');
  } finally {
    clearInterval(ping);
    stream.end();
  }
}

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, assistantApi.ask, async ({ viewer, body }, response) => {
    const stream = new PassThrough();
    void streamReply(ctx, stream, await acceptQuestion(ctx, viewer, body));
    return response.headers(STREAM_HEADERS).send(stream);
  });

  route(app, assistantApi.thread, ({ viewer, query }) => readThread(ctx, viewer.uid, query));

  route(app, assistantApi.news, ({ viewer }) => readNews(ctx, viewer.uid));

  route(app, assistantApi.clear, async ({ viewer }) => {
    await refundAbandoned(ctx, viewer.uid);
    await clearThread(ctx, viewer.uid);
    return { ok: true } as const;
  });

  route(app, assistantApi.usage, async ({ viewer }) => {
    await refundAbandoned(ctx, viewer.uid);
    return usageOf(ctx, viewer);
  });
};
export default routes;
