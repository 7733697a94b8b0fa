import { Module } from '@nestjs/common';
import { LinesModule } from '../lines/lines.module';
import { DispatchController } from './dispatch.controller';
import { DispatchService } from './dispatch.service';

@Module({ imports: [LinesModule], controllers: [DispatchController], providers: [DispatchService] })
export class DispatchModule {}
