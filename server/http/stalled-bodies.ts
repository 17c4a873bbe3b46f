import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

export const STALL_MS = 10_000;
/** Far below the slowest connection that the app is usable on. */
const LEAST_BYTES_EACH_TIME = 5000;

/** However steadily it comes. The largest upload then needs 250 kbit/s. */
export const REQUEST_TIMEOUT_MS = 30 * 60_000;

/** Signing in takes far less, and anyone at all may send it. */
export const PUBLIC_BODY_BYTES = 32_768;

function watchBody({ raw }: FastifyRequest, reply: FastifyReply): void {
  const { socket } = raw;
  let received = socket.bytesRead;
  const timer = setInterval(() => {
    if (raw.complete || socket.destroyed) return clearInterval(timer);
    // While the server has not read what came, the sender is not at fault.
    const isHeldBack = raw.readableLength >= raw.readableHighWaterMark;
    const hasMoved = socket.bytesRead - received >= LEAST_BYTES_EACH_TIME;
    received = socket.bytesRead;
    if (hasMoved || isHeldBack) return;
    clearInterval(timer);
    if (reply.sent) return void socket.destroy();
    reply.raw.once('finish', () => socket.destroy());
    reply
      .status(408)
      .header('connection', 'close')
      .send({ code: 'stalled', message: 'The upload stalled. Try again.' });
  }, STALL_MS).unref();
  raw.once('close', () => raw.complete && clearInterval(timer));
}

/** Ends a request whose body has stopped coming, or only drips, which frees what it holds. */
export function endStalledBodies(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    const { 'content-length': length, 'transfer-encoding': encoding } = request.headers;
    if (encoding || Number(length) > 0) watchBody(request, reply);
  });
}
