import {
  type CalendarEntry,
  type CalendarEntryDto,
  type CityName,
  type Names,
  type ServiceDate,
  addServiceDays,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import { type Actor, isOperator, managesCompany } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { CalendarDay } from '../generated/prisma/client';
import { requireOrdered } from '../lines/departures.service';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { calendarChanged } from './calendar-events';
import type { CalendarRule } from './run-times';

const mayEdit = (actor: Actor, day: CalendarDay): boolean =>
  day.companyId ? managesCompany(actor, day.companyId) : isOperator(actor);

function toEntry(day: CalendarDay, editable: boolean): CalendarEntry {
  const { id, kind, name, city, toSiteShiftMin, toHomeShiftMin } = day;
  return {
    id,
    kind,
    name,
    city,
    toSiteShiftMin,
    toHomeShiftMin,
    editable,
    fromDate: fromDbDate(day.fromDate),
    toDate: fromDbDate(day.toDate),
  };
}

@Injectable()
export class CalendarService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly audit: AuditService,
  ) {}

  /** One query, for looking up the rules of many lines. */
  async loadRules(
    from: ServiceDate,
  ): Promise<(line: { city: CityName; companyId: string | null }) => CalendarRule[]> {
    const days = await this.prisma.db.calendarDay.findMany({
      where: { toDate: { gte: toDbDate(from) } },
      orderBy: { updatedAt: 'asc' },
    });
    return ({ city, companyId }) =>
      days
        .filter((day) => (day.companyId ? day.companyId === companyId : day.city === city))
        .map((day) => ({ ...toEntry(day, false), isOwn: day.companyId !== null }));
  }

  async list(actor: Actor): Promise<CalendarEntry[]> {
    const { db } = this.prisma;
    const { managedCompanyId: companyId, partnerId } = actor;
    const home = companyId
      ? await db.company.findUnique({ where: { id: companyId } })
      : partnerId && (await db.partner.findUnique({ where: { id: partnerId } }));
    const ofCity = { companyId: null, city: home && !isOperator(actor) ? home.city : undefined };
    const days = await db.calendarDay.findMany({
      where: {
        toDate: { gte: toDbDate(this.clock.today()) },
        OR: [ofCity, ...(companyId ? [{ companyId }] : [])],
      },
      orderBy: { fromDate: 'asc' },
      take: 500,
    });
    return days.map((day) => toEntry(day, mayEdit(actor, day)));
  }

  async suggest(): Promise<{ date: ServiceDate; name: Names }[]> {
    // Its tables of every country are large, so they are loaded only here.
    const { default: Holidays } = await import('date-holidays');
    const [egypt, today] = [new Holidays('EG', { types: ['public'] }), this.clock.today()];
    const year = Number(today.slice(0, 4));
    return [year, year + 1]
      .flatMap((each) => {
        const english = egypt.getHolidays(each, 'en');
        return egypt.getHolidays(each, 'ar').map(({ date, name }, index) => ({
          date: date.slice(0, 10),
          name: { ar: name, en: english[index].name },
        }));
      })
      .filter(({ date }) => date >= today && date <= addServiceDays(today, 366))
      .filter(({ date }, index, all) => date !== all[index + 1]?.date);
  }

  add(actor: Actor, dto: CalendarEntryDto): Promise<CalendarEntry> {
    requireOrdered(dto.fromDate, dto.toDate);
    const scope =
      isOperator(actor) && dto.city ? { city: dto.city } : { companyId: actor.managedCompanyId };
    if (scope.companyId === null) throw ApiError.atField('city', 'required');
    return this.prisma.transaction(async () => {
      const day = await this.prisma.db.calendarDay.create({
        data: {
          ...scope,
          kind: dto.kind,
          name: dto.name,
          fromDate: toDbDate(dto.fromDate),
          toDate: toDbDate(dto.toDate),
          toSiteShiftMin: dto.toSiteShiftMin ?? 0,
          toHomeShiftMin: dto.toHomeShiftMin ?? 0,
          updatedAt: this.clock.now(),
        },
      });
      await this.announce(actor, day, 'calendar.added', {
        en: 'Added to the calendar',
        ar: 'إضافة إلى التقويم',
      });
      return toEntry(day, true);
    });
  }

  remove(actor: Actor, id: string): Promise<void> {
    return this.prisma.transaction(async () => {
      const found = await this.prisma.db.calendarDay.findUnique({ where: { id } });
      const day = orNotFound(found && mayEdit(actor, found) ? found : null);
      await this.prisma.db.calendarDay.delete({ where: { id } });
      await this.announce(actor, day, 'calendar.removed', {
        en: 'Removed from the calendar',
        ar: 'حذف من التقويم',
      });
    });
  }

  private async announce(
    actor: Actor,
    { id, name, city, companyId }: CalendarDay,
    action: string,
    label: Names,
  ): Promise<void> {
    await this.audit.record({
      actorId: actor.id,
      action,
      label,
      subjectId: id,
      companyId,
      details: { name },
    });
    await this.events.emit(calendarChanged, { city, companyId });
  }
}
