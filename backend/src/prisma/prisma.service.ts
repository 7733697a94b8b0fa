import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { type Prisma, PrismaClient } from '../generated/prisma/client';
import { Connection, transactionLimitsMs } from './connection';

type Effect = () => Promise<unknown> | void;

interface OpenTransaction {
  client: Prisma.TransactionClient;
  effects: Effect[];
  isOpen: boolean;
}

const maxTries = 3;

/** PostgreSQL ends one of two transactions that wait for each other; that one can simply run again. */
function isDeadlock(error: unknown): boolean {
  const { code, message } = Object(error) as { code?: string; message?: string };
  return code === 'P2034' || String(message).includes('deadlock detected');
}

@Injectable()
export class PrismaService implements OnApplicationShutdown {
  private readonly root: PrismaClient;
  private readonly scope = new AsyncLocalStorage<OpenTransaction>();
  private readonly logger = new Logger(PrismaService.name);

  constructor(private readonly connection: Connection) {
    this.root = new PrismaClient({
      adapter: connection.adapter,
      transactionOptions: transactionLimitsMs,
    });
  }

  /** The caller's transaction if there is one, so services compose without passing it around. */
  get db(): Prisma.TransactionClient {
    return this.findOpen()?.client ?? this.root;
  }

  /** Runs `work` atomically. Inside another transaction it is simply part of that one. */
  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.findOpen()) return work();
    for (let tries = 1; ; tries++) {
      try {
        return await this.attempt(work);
      } catch (error) {
        if (tries === maxTries || !isDeadlock(error)) throw error;
      }
    }
  }

  private async attempt<Result>(work: () => Promise<Result>): Promise<Result> {
    const effects: Effect[] = [];
    const result = await this.root.$transaction(async (client) => {
      const open = { client, effects, isOpen: true };
      try {
        // Prisma's promises are lazy, so this one is awaited while the scope still holds.
        return await this.scope.run(open, async () => await work());
      } finally {
        open.isOpen = false;
      }
    });
    await Promise.all(effects.map((effect) => this.runEffect(effect)));
    return result;
  }

  /** Makes others who lock the same key wait until this transaction ends. */
  async lock(key: string): Promise<void> {
    if (!this.findOpen()) throw new Error('A lock needs a transaction.');
    await this.db.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`;
  }

  isReachable(): Promise<boolean> {
    return this.root.$queryRaw`SELECT 1`.then(
      () => true,
      () => false,
    );
  }

  /** Holds an effect back until the change is stored; outside a transaction it runs now. */
  afterCommit(effect: Effect): void {
    const open = this.findOpen();
    if (open) open.effects.push(effect);
    else void this.runEffect(effect);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.root.$disconnect();
    await this.connection.close();
  }

  private findOpen(): OpenTransaction | undefined {
    const store = this.scope.getStore();
    return store?.isOpen ? store : undefined;
  }

  /** The change is already stored, so a failed effect must not look like a failed request. */
  private async runEffect(effect: Effect): Promise<void> {
    try {
      await effect();
    } catch (error) {
      this.logger.error(error);
    }
  }
}
