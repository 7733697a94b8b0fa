import { setTimeout as sleep } from 'node:timers/promises';
import type { PointDto } from '@fleet/contracts';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { PrismaService } from '../prisma/prisma.service';
import type { Fix } from './clean-track';
import { PointWriter, type Report } from './point-writer';

interface Waiting {
  report: Report;
  resolve(): void;
  reject(error: unknown): void;
}

const maxBatch = 200;
const maxWaiting = 20_000;

/** The pause after a write, in which the next batch gathers. */
const gatherMs = 25;

function toFix({ at, lat, lng, speedKmh, heading }: PointDto): Fix {
  return {
    atMs: Math.floor(Date.parse(at) / 1000) * 1000,
    lat,
    lng,
    speedKmh: speedKmh ?? null,
    heading: heading ?? null,
  };
}

/** Gathers all drivers' points into batches, and answers each driver once theirs are stored. */
@Injectable()
export class PointIntake implements OnModuleDestroy {
  private readonly waiting: Waiting[] = [];
  private draining?: Promise<void>;

  constructor(
    private readonly writer: PointWriter,
    private readonly prisma: PrismaService,
  ) {}

  take(driverId: string, tripId: string, points: PointDto[]): Promise<void> {
    // The phone keeps what is not acknowledged, and sends it again.
    if (this.waiting.length >= maxWaiting) throw new ApiError('tooManyRequests', { waitS: 5 });
    return new Promise((resolve, reject) => {
      this.waiting.push({
        report: { driverId, tripId, fixes: points.map(toFix) },
        resolve,
        reject,
      });
      this.draining ??= this.drain();
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length) {
      await this.write(this.waiting.splice(0, maxBatch));
      if (this.waiting.length < maxBatch) await sleep(gatherMs);
    }
    this.draining = undefined;
  }

  private async write(batch: Waiting[]): Promise<void> {
    try {
      const refusals = await this.writer.write(batch.map(({ report }) => report));
      refusals.forEach((code, index) =>
        code ? batch[index].reject(new ApiError(code)) : batch[index].resolve(),
      );
    } catch (error) {
      if (batch.length === 1 || !(await this.prisma.isReachable()))
        return batch.forEach(({ reject }) => reject(error));
      // One report that cannot be stored must not fail the other drivers'.
      const half = Math.ceil(batch.length / 2);
      await this.write(batch.slice(0, half));
      await this.write(batch.slice(half));
    }
  }
}
