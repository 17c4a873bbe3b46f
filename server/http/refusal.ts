/** A request that cannot be granted. The message is shown to the viewer, so it never holds story text. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export const signedOut = (): Refusal => new Refusal(401, 'signed_out', 'Sign in to continue.');

export const diskFull = (): Refusal =>
  new Refusal(503, 'disk_full', "The server's disk is full, so nothing can be saved. Tell whoever runs it.");
