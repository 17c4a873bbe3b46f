import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

const ERROR = { code: 500, message: 'the model fell over', type: 'server_error' };
const DONE = 'data: [DONE]\n\n';

const event = (data: object) => `data: ${JSON.stringify(data)}\n\n`;
const chunk = (delta: object, finish_reason: string | null = null) =>
  event({ id: 'mock', object: 'chat.completion.chunk', choices: [{ index: 0, delta, finish_reason }] });

/** How each kind of server ends a stream. All but the first two are failures, sent under HTTP 200. */
export const ENDINGS = {
  stop: chunk({}, 'stop') + event({ choices: [], usage: { total_tokens: 9 } }) + DONE,
  length: chunk({}, 'length') + DONE,
  'llama.cpp error': event({ error: ERROR }),
  'older llama.cpp error': `error: ${JSON.stringify(ERROR)}\n\n${DONE}`,
  'vLLM error': event({ error: ERROR }) + DONE,
  'Ollama error': chunk({ content: '' }),
};

export interface Script {
  text?: string;
  ending?: keyof typeof ENDINGS;
  /** A refusal before any stream. */
  status?: number;
  /** After `text`, waits for this and sends what it resolves with. */
  pause?: Promise<string>;
  /** So many bytes of comment follow `text`. */
  padding?: number;
  refusesSystemRole?: boolean;
}

/** An OpenAI-compatible chat server on loopback that says what the test tells it to. */
export async function startMockModel() {
  const model = {
    script: { text: 'Glad you are enjoying it.' } as Script,
    requests: [] as any[],
    mostAtOnce: 0,
    /** For each refusal, a promise that its connection is closed. */
    closings: [] as Promise<unknown>[],
  };
  let open = 0;

  async function answer(
    response: ServerResponse,
    { text = '', ending = 'stop', status, pause, padding = 0 }: Script,
  ) {
    if (status)
      return response
        .writeHead(status, { 'content-type': 'application/json' })
        .end(JSON.stringify({ error: ERROR }));
    response.writeHead(200, { 'content-type': 'text/event-stream' });
    response.write(
      `: ping\n\n${chunk({ role: 'assistant', content: null, reasoning_content: 'Private thoughts.' })}`,
    );
    const say = (words: string) =>
      words.match(/.{1,5}/gs)?.forEach((content) => response.write(chunk({ content })));
    say(text);
    response.write(`:${' '.repeat(padding)}\n\n`);
    say((await pause) ?? '');
    response.end(ENDINGS[ending]);
  }

  const server = createServer(async (request, response) => {
    const body: any = await json(request);
    model.requests.push(body);
    const isRefused = model.script.refusesSystemRole && body.messages[0].role === 'system';
    model.mostAtOnce = Math.max(model.mostAtOnce, ++open);
    response.once('close', () => open--);
    if (model.script.status) model.closings.push(once(request.socket, 'close'));
    await answer(response, isRefused ? { status: 400 } : model.script);
  }).listen(0, '127.0.0.1');
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return Object.assign(model, {
    env: { ASSISTANT_URL: `http://127.0.0.1:${port}/v1`, ASSISTANT_MODEL: 'mock' },
    lastPrompt: (): string =>
      model.requests
        .at(-1)
        .messages.map(({ content }: any) => content)
        .join('\n'),
    stop: () => server.close().closeAllConnections(),
  });
}
