import { type LineDetail, type LineListing, type Page, linesApi as api } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Actor, managesCompany } from '../common/actor';
import { ApiError } from '../common/api-error';
import { newJoinCode } from '../common/codes';
import { type Call, Handles } from '../http/handles.decorator';
import { PrismaService } from '../prisma/prisma.service';
import { DeparturesService, toDepartureDraft } from './departures.service';
import { LineAccess, type LineChange, runsLine } from './line-access';
import { LineCrew } from './line-crew.service';
import { LineDrawing } from './line-drawing.service';
import { LineListings } from './line-listings.service';
import { LinesService } from './lines.service';

const labels = {
  updated: { en: 'Changed a line', ar: 'تعديل خط' },
  redrawn: { en: "Changed a line's stops", ar: 'تعديل محطات خط' },
  codeRenewed: { en: "Renewed a line's code", ar: 'تجديد كود خط' },
  offered: { en: 'Offered a line to a partner', ar: 'عرض خط على شريك' },
  declined: { en: 'Declined a line', ar: 'الاعتذار عن خط' },
  assigned: { en: 'Assigned a vehicle and driver', ar: 'تعيين مركبة وسائق' },
  statusChanged: { en: "Changed a line's status", ar: 'تغيير حالة خط' },
  faresChanged: { en: 'Changed fares and booking rules', ar: 'تعديل الأجرة وقواعد الحجز' },
  timetableChanged: { en: 'Changed a timetable', ar: 'تعديل مواعيد خط' },
};

function change(
  { actor, params }: { actor: Actor; params: { id: string } },
  action: keyof typeof labels,
  more: Partial<LineChange> = {},
): LineChange {
  return { actor, lineId: params.id, action: `line.${action}`, label: labels[action], ...more };
}

@Controller()
export class LinesController {
  constructor(
    private readonly prisma: PrismaService,
    private readonly access: LineAccess,
    private readonly listings: LineListings,
    private readonly lines: LinesService,
    private readonly drawing: LineDrawing,
    private readonly crew: LineCrew,
    private readonly departures: DeparturesService,
  ) {}

  @Handles(api.list)
  list({ actor, query }: Call<typeof api.list>): Promise<Page<LineListing>> {
    return this.listings.list(actor, query);
  }

  @Handles(api.get)
  get({ actor, params }: Call<typeof api.get>): Promise<LineDetail> {
    return this.listings.get(actor, params.id);
  }

  @Handles(api.create)
  async create({ actor, body }: Call<typeof api.create>): Promise<LineDetail> {
    return this.listings.get(actor, await this.drawing.create(actor, body));
  }

  @Handles(api.update)
  update(call: Call<typeof api.update>): Promise<void> {
    const data = {
      name: call.body.name ?? undefined,
      requiresApproval: call.body.requiresApproval ?? undefined,
    };
    return this.access.change(change(call, 'updated', { details: { to: data } }), ({ id }) =>
      this.lines.update(id, data),
    );
  }

  @Handles(api.setStops)
  setStops(call: Call<typeof api.setStops>): Promise<void> {
    return this.access.change(change(call, 'redrawn'), ({ id }) =>
      this.drawing.redraw(id, call.body.stops),
    );
  }

  @Handles(api.renewCode)
  renewCode(call: Call<typeof api.renewCode>): Promise<void> {
    return this.access.change(change(call, 'codeRenewed'), async ({ id }) =>
      this.lines.update(id, { code: await newJoinCode(this.prisma.db) }),
    );
  }

  @Handles(api.offer)
  offer(call: Call<typeof api.offer>): Promise<void> {
    const may: LineChange['may'] = (actor, line) => managesCompany(actor, line.companyId);
    return this.access.change(change(call, 'offered', { may, details: { ...call.body } }), (line) =>
      this.crew.offer(line, call.body),
    );
  }

  @Handles(api.decline)
  decline(call: Call<typeof api.decline>): Promise<void> {
    return this.access.change(change(call, 'declined', { may: runsLine }), (line) =>
      this.crew.decline(line),
    );
  }

  @Handles(api.assign)
  assign(call: Call<typeof api.assign>): Promise<void> {
    return this.access.change(
      change(call, 'assigned', { may: runsLine, details: { ...call.body } }),
      (line) => this.crew.assign(line, call.body),
    );
  }

  @Handles(api.setStatus)
  setStatus(call: Call<typeof api.setStatus>): Promise<void> {
    return this.access.change(
      change(call, 'statusChanged', { details: { ...call.body } }),
      (line) => this.crew.setStatus(line, call.body),
    );
  }

  @Handles(api.setBookingRules)
  setBookingRules(call: Call<typeof api.setBookingRules>): Promise<void> {
    const rules = { ...call.body };
    return this.access.change(
      change(call, 'faresChanged', { details: rules }),
      ({ id, companyId }) => {
        if (!companyId && (rules.audience === 'company' || rules.payer === 'employer'))
          throw new ApiError('needsCompany');
        return this.lines.update(id, rules);
      },
    );
  }

  @Handles(api.addDeparture)
  addDeparture(call: Call<typeof api.addDeparture>): Promise<void> {
    return this.access.change(
      change(call, 'timetableChanged', { details: { added: call.body.departTime } }),
      ({ id }) => this.departures.add(id, toDepartureDraft(call.body)),
    );
  }

  @Handles(api.removeDeparture)
  removeDeparture(call: Call<typeof api.removeDeparture>): Promise<void> {
    return this.access.change(change(call, 'timetableChanged'), ({ id }) =>
      this.departures.remove(id, call.params.departureId),
    );
  }

  @Handles(api.changeTime)
  changeTime(call: Call<typeof api.changeTime>): Promise<void> {
    return this.access.change(
      change(call, 'timetableChanged', { details: { ...call.body } }),
      ({ id }) => this.departures.changeTime(call.params.departureId, call.body, id),
    );
  }
}
