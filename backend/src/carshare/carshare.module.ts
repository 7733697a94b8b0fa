import { Module } from '@nestjs/common';
import { LinesModule } from '../lines/lines.module';
import { CarShareMatcher } from './carshare-matcher';
import { CarShareReader } from './carshare-reader';
import { CarShareController } from './carshare.controller';
import { CarShareService } from './carshare.service';

@Module({
  imports: [LinesModule],
  controllers: [CarShareController],
  providers: [CarShareMatcher, CarShareReader, CarShareService],
})
export class CarshareModule {}
