import { Module } from '@nestjs/common';
import { SampleEntryController } from './sample-entry.controller';

@Module({ controllers: [SampleEntryController] })
export class SampleEntryModule {}
