const LOG_INTERVAL_MS = 2000;

export const count = (amount: number): string => amount.toLocaleString('en');

/** Shows how far a long command is: one changing line on a terminal, a line now and then in a log. */
export class StatusLine {
  #loggedAt = Date.now();

  update(status: string): void {
    if (process.stderr.isTTY) return this.#overwrite(status.slice(0, process.stderr.columns - 1));
    if (Date.now() - this.#loggedAt >= LOG_INTERVAL_MS) this.print(status);
  }

  /** Writes a line that stays. */
  print(line: string): void {
    this.clear();
    this.#loggedAt = Date.now();
    console.error(line);
  }

  clear(): void {
    if (process.stderr.isTTY) this.#overwrite('');
  }

  #overwrite(text: string): void {
    process.stderr.cursorTo(0);
    process.stderr.clearLine(0);
    process.stderr.write(text);
  }
}
