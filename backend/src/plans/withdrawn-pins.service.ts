import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Events } from '../common/events';
import { PrismaService } from '../prisma/prisma.service';
import { pinWithdrawn } from '../roster/roster-events';

/** Plans keep a copy of everyone's home, so a pin that is withdrawn has to leave them too. */
@Injectable()
export class WithdrawnPins implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
  ) {}

  onModuleInit(): void {
    this.events.on(
      pinWithdrawn,
      ({ staffId, siteId, home }) => this.prisma.db.$executeRaw`
      UPDATE "Plan" SET inputs = jsonb_set(inputs, '{people}', (
        SELECT jsonb_agg(
          CASE WHEN person->>'id' = ${staffId} THEN person || ${JSON.stringify({ home, approximate: true })}::text::jsonb ELSE person END
          ORDER BY place)
        FROM jsonb_array_elements(inputs->'people') WITH ORDINALITY AS people (person, place)
      )) WHERE "siteId" = ${siteId}::uuid AND jsonb_array_length(inputs->'people') > 0`,
    );
  }
}
