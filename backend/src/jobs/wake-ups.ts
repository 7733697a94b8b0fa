import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Queue, Worker } from 'bullmq';
import { RedisService } from '../redis/redis.service';

const queueName = 'wake-ups';

/** Carries "this job has work" to a process that runs jobs: through BullMQ, or within this one. */
@Injectable()
export class WakeUps implements OnModuleDestroy {
  private readonly logger = new Logger(WakeUps.name);
  private readonly report = (error: Error): void => this.logger.warn(error.message);
  private readonly queue?: Queue;
  private worker?: Worker;
  private listener?: (job: string) => void;

  constructor(private readonly redis: RedisService) {
    const connection = redis.connect({ enableOfflineQueue: false });
    this.queue = connection && new Queue(queueName, { connection }).on('error', this.report);
  }

  listen(listener: (job: string) => void): void {
    this.listener = listener;
    const connection = this.redis.connect();
    this.worker =
      connection &&
      new Worker(queueName, async ({ name }) => listener(name), { connection }).on(
        'error',
        this.report,
      );
  }

  /** One id a job keeps the queue short. A lost wake-up only delays the job until its next poll. */
  send(job: string): void {
    if (!this.queue) return this.listener?.(job);
    const options = { jobId: encodeURIComponent(job), removeOnComplete: true, removeOnFail: true };
    this.queue.add(job, {}, options).catch(this.report);
  }

  async onModuleDestroy(): Promise<void> {
    await Promise.all([this.worker?.close(true), this.queue?.close()]);
  }
}
