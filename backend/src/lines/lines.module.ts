import { Module } from '@nestjs/common';
import { DeparturesService } from './departures.service';
import { LineAccess } from './line-access';
import { LineCrew } from './line-crew.service';
import { LineDrawing } from './line-drawing.service';
import { LineListings } from './line-listings.service';
import { LineParties } from './line-parties';
import { LineRouter } from './line-router';
import { LinesController } from './lines.controller';
import { LinesService } from './lines.service';

@Module({
  controllers: [LinesController],
  providers: [
    DeparturesService,
    LineAccess,
    LineCrew,
    LineDrawing,
    LineListings,
    LineParties,
    LineRouter,
    LinesService,
  ],
  exports: [LinesService, LineAccess, LineParties, LineRouter, DeparturesService],
})
export class LinesModule {}
