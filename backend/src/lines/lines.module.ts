import { Module } from '@nestjs/common';
import { DeparturesService } from './departures.service';
import { LineAccess } from './line-access';
import { LineCrew } from './line-crew.service';
import { LineDrawing } from './line-drawing.service';
import { LineListings } from './line-listings.service';
import { LineParties } from './line-parties';
import { LineReplanning } from './line-replanning.service';
import { LineStops } from './line-stops.service';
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
    LineReplanning,
    LineRouter,
    LineStops,
    LinesService,
  ],
  exports: [LinesService, LineAccess, LineParties, LineReplanning, LineRouter, DeparturesService],
})
export class LinesModule {}
