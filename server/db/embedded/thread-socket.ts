import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';

import type { FromThread, ToThread } from './postgres.worker.ts';

/** What node-postgres takes for a socket, with the embedded database's thread at its other end. */
export class ThreadSocket extends Duplex {
  readonly #thread: Worker;

  /** Without a folder, the database is kept in memory. */
  constructor(folder?: string) {
    super();
    const stopped = (cause: string): void =>
      void this.destroy(new Error(`The database${folder ? ` in ${folder}` : ''} stopped: ${cause}`));
    this.#thread = new Worker(new URL('./postgres.worker.ts', import.meta.url), { workerData: folder })
      .on('message', (message: FromThread) =>
        typeof message === 'string' ? stopped(message) : this.push(message),
      )
      .on('error', (error: Error) => stopped(error.message))
      .on('exit', (code) => (code ? stopped(`its thread ended with code ${code}`) : this.destroy()));
  }

  #send(message: ToThread): void {
    this.#thread.postMessage(message);
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}

  override _read(): void {}

  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    // A copy, since a small Buffer is a view of a shared pool that would be sent whole.
    this.#send(new Uint8Array(Buffer.concat(writes.map(({ chunk }) => chunk))));
    done();
  }

  override _final(done: () => void): void {
    this.#send(null);
    done();
  }
}
