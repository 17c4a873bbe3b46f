import { PassThrough } from 'node:stream';

import { assistantApi } from '../../model/assistant/assistant.endpoints.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { refundAbandoned } from './abandoned.ts';
import { acceptQuestion, loadResponder, SERVER_FAILURE, type Reply } from './exchange.service.ts';
import { clearThread, readNews, readThread, revealWording } from './thread.service.ts';
import { usageOf } from './usage.service.ts';

const PING_MS = 10_000;
/** Long enough for the server to be taking requests. */
const WARM_UP_AFTER_MS = 2000;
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
  send({}, 'ping');
  const ping = setInterval(() => send({}, 'ping'), PING_MS);
  try {
    const exchange = await reply();
    for (const text of exchange.messages[0].text?.split(/(?=\n\n)/) ?? []) send({ text });
    send(exchange, 'done');
  } catch (error) {
    if (error instanceof Refusal) return send({ code: error.code, message: error.message }, 'failed');
    ctx.log.error({ err: error }, 'An answer failed');
    send({ code: 'server_error', message: SERVER_FAILURE }, 'failed');
  } finally {
    clearInterval(ping);
    stream.end();
  }
}

const routes: FeatureRoutes = async (app, { ctx }) => {
  const warmUp = setTimeout(() => {
    loadResponder()
      .then((responder) => responder.warmUp(ctx))
      .catch(() => ctx.log.warn('The assistant was not ready ahead of its first message'));
  }, WARM_UP_AFTER_MS).unref();
  app.addHook('onClose', () => clearTimeout(warmUp));

  route(app, assistantApi.ask, async ({ viewer, body }, response) => {
    const stream = new PassThrough();
    void streamReply(ctx, stream, await acceptQuestion(ctx, viewer, body));
    return response.headers(STREAM_HEADERS).send(stream);
  });

  route(app, assistantApi.thread, async ({ viewer, query }) => {
    await refundAbandoned(ctx, viewer.uid);
    return readThread(ctx, viewer.uid, query);
  });

  route(app, assistantApi.reveal, ({ viewer, params }) => revealWording(ctx, viewer.uid, params.id));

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
