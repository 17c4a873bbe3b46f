/** Ends an import for good. The message is shown to the viewer. */
export class ImportFailure extends Error {}

/** A fault that may pass, so the turn is tried again. The message is one sentence for the viewer. */
export class ImportDelay extends Error {
  /** How long the service asked us to wait, if it said. */
  readonly seconds: number | undefined;

  constructor(message: string, seconds?: number) {
    super(message);
    this.seconds = seconds;
  }
}

export const noSuchUser = (): ImportFailure => new ImportFailure('User not found or private');
