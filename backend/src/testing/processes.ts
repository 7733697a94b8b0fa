import { type ChildProcess, type SpawnOptions, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Below the range that outgoing connections draw on, so that none takes the port meanwhile. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(15_000, 30_000);
  const server = createServer().listen(port, '127.0.0.1');
  const isFree = await once(server, 'listening').then(
    () => true,
    () => false,
  );
  await new Promise((resolve) => server.close(resolve));
  return isFree ? port : findFreePort();
}

/** Polls until `probe` gives something truthy. */
export async function waitFor<Value>(
  probe: () => Value | Promise<Value>,
  timeoutS = 30,
): Promise<NonNullable<Value>> {
  for (const end = Date.now() + timeoutS * 1000; Date.now() < end; await sleep(50)) {
    const value = await probe();
    if (value) return value;
  }
  throw new Error(`Still not so after ${timeoutS} s: ${probe}`);
}

/** A child process whose output is kept. It can be stopped and started again. */
export class Background {
  output = '';
  private child?: ChildProcess;

  constructor(
    private readonly command: string[],
    private readonly readyLine: RegExp,
    private readonly options: SpawnOptions = {},
  ) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  async start(): Promise<void> {
    const [program, ...args] = this.command;
    const child = (this.child = spawn(program, args, this.options));
    this.output = '';
    const keep = (chunk: Buffer): void => void (this.output = this.output.slice(-200_000) + chunk);
    child.stdout?.on('data', keep);
    child.stderr?.on('data', keep);
    await waitFor(() => {
      if (child.exitCode !== null) throw new Error(`${program} ended early:\n${this.output}`);
      return this.readyLine.test(this.output);
    }, 240);
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const { child } = this;
    if (!child || child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, 'exit');
  }
}
