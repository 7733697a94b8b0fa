import { Module } from '@nestjs/common';
import { LinesModule } from '../lines/lines.module';
import { RentalsController } from './rentals.controller';
import { RentalsService } from './rentals.service';

@Module({ imports: [LinesModule], controllers: [RentalsController], providers: [RentalsService] })
export class RentalsModule {}
