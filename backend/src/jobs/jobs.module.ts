import { Global, Module } from '@nestjs/common';
import { JobLeases } from './job-leases';
import { Jobs } from './jobs.service';
import { WakeUps } from './wake-ups';

@Global()
@Module({ providers: [Jobs, JobLeases, WakeUps], exports: [Jobs] })
export class JobsModule {}
