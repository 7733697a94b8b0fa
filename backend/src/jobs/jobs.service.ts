import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { PrismaService } from '../prisma/prisma.service';
import { Settings } from '../settings/settings';
import { JobLeases, leaseS } from './job-leases';
import { WakeUps } from './wake-ups';

/** A sweep over a feature's own tables, which hold what is still to do. It must be safe to repeat. */
export interface Job {
  name: string;
  everyS: number;
  /** The signal fires at shutdown, which waits for the run to end. */
  run(signal: AbortSignal): Promise<unknown>;
  /** Runs in every process at once, for a job that claims its rows itself. */
  parallel?: boolean;
}

const maxPollS = 5;

@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly jobs = new Map<string, Job>();
  private readonly running = new Map<string, Promise<void>>();
  private readonly pending = new Set<string>();
  private readonly timers: NodeJS.Timeout[] = [];
  private readonly stopping = new AbortController();
  private readonly logger = new Logger(Jobs.name);

  constructor(
    private readonly prisma: PrismaService,
    private readonly settings: Settings,
    private readonly leases: JobLeases,
    private readonly wakeUps: WakeUps,
  ) {}

  /** Call from `onModuleInit`. */
  define(job: Job): void {
    this.jobs.set(job.name, job);
  }

  /** Runs a job soon after the current transaction commits, without waiting for its turn. */
  wake(name: string): void {
    this.prisma.afterCommit(async () => {
      await this.leases.makeDue(name);
      this.wakeUps.send(name);
    });
  }

  /** Runs a job here and now, and lets its error through. */
  async runNow(name: string): Promise<void> {
    const job = this.jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}. There are: ${[...this.jobs.keys()]}`);
    await this.running.get(name);
    await job.run(this.stopping.signal);
  }

  async whenIdle(): Promise<void> {
    while (this.running.size) await Promise.all(this.running.values());
  }

  onApplicationBootstrap(): void {
    if (!this.settings.env.RUN_JOBS) return;
    this.wakeUps.listen((name) => this.poke(name));
    // Tests move the clock and call `runNow` themselves.
    if (this.settings.mode === 'test') return;
    for (const { name, everyS, parallel } of this.jobs.values()) {
      const pollS = parallel ? everyS : Math.min(everyS, maxPollS);
      this.timers.push(setInterval(() => this.poke(name), pollS * 1000));
      this.wake(name);
    }
  }

  async onModuleDestroy(): Promise<void> {
    this.timers.forEach(clearInterval);
    this.stopping.abort();
    await this.whenIdle();
  }

  private poke(name: string): void {
    const job = this.jobs.get(name);
    if (!job) return;
    this.pending.add(name);
    if (this.running.has(name)) return;
    this.running.set(
      name,
      this.drain(job).finally(() => this.running.delete(name)),
    );
  }

  private async drain(job: Job): Promise<void> {
    while (this.pending.delete(job.name) && !this.stopping.signal.aborted) {
      try {
        await (job.parallel ? job.run(this.stopping.signal) : this.runIfDue(job));
      } catch (error) {
        this.logger.error({ err: error, job: job.name });
      }
    }
  }

  private async runIfDue(job: Job): Promise<void> {
    if (!(await this.leases.claim(job.name, job.everyS))) return;
    const heartbeat = setInterval(
      () => this.leases.extend(job.name).catch((error: unknown) => this.logger.warn(error)),
      (leaseS * 1000) / 4,
    );
    try {
      await job.run(this.stopping.signal);
    } finally {
      clearInterval(heartbeat);
      await this.leases.release(job.name);
    }
  }
}
