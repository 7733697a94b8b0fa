/** Progress and messages. Results go to standard output. */
export function tell(message: string): void {
  process.stderr.write(`${message}\n`);
}
