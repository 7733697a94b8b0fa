import {
  type CodeMatch,
  type JoinLineDto,
  clockToMinute,
  minutesPerDay,
  shownName,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import type { LineMember } from '../generated/prisma/client';
import { RateLimits } from '../http/rate-limits';
import { InboxService } from '../inbox/inbox.service';
import { lastingRoute } from '../lines/dated-routes';
import { LineParties } from '../lines/line-parties';
import { type LineWithWays, stopsOf, toLineView, withWays } from '../lines/line-rows';
import { PrismaService } from '../prisma/prisma.service';
import { UsersService } from '../users/users.service';
import { chooseStops } from './member-rows';
import { Places } from './places';

/** With 31⁶ codes, this many tries finds nothing. */
const codeTries = { count: 30, perS: 600 };

type Applicant = Pick<LineMember, 'childId' | 'name'> & { userId: string };

/** The minutes of the week in which a line's members are on board. */
function busyMinutes(line: LineWithWays): [number, number][] {
  return line.departures
    .filter(({ forMembers }) => forMembers)
    .flatMap(({ days, dayOffset, departTime, direction }) =>
      days.map((day): [number, number] => {
        const start = (day + dayOffset) * minutesPerDay + clockToMinute(departTime);
        return [start, start + (stopsOf(line, direction).at(-1)?.offsetS ?? 0) / 60];
      }),
    );
}

export function runAtOnce(a: LineWithWays, b: LineWithWays): boolean {
  const theirs = busyMinutes(b);
  return (
    a.id === b.id ||
    busyMinutes(a).some(([start, end]) => theirs.some(([from, to]) => start < to && from < end))
  );
}

/** Joining by code. A line's code is an invitation. */
@Injectable()
export class JoiningService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly limits: RateLimits,
    private readonly inbox: InboxService,
    private readonly users: UsersService,
    private readonly parties: LineParties,
    private readonly places: Places,
  ) {}

  async lookUp(userId: string, code: string): Promise<CodeMatch> {
    const line = await this.findLine(userId, code);
    if (line) {
      const view = toLineView(
        lastingRoute(line, this.clock.today()),
        (await this.parties.name([line])).company(line),
      );
      return {
        type: 'line',
        line: view,
        isFull: !(await this.places.hasRoom(line)),
        needsApproval: line.requiresApproval || line.kind === 'school',
      };
    }
    const company = await this.prisma.db.company.findUnique({ where: { joinCode: code } });
    if (!company) throw ApiError.atField('code', 'codeUnknown');
    return { type: 'company', companyName: company.name };
  }

  async join(userId: string, dto: JoinLineDto): Promise<LineMember> {
    return this.apply(
      { userId, childId: null, name: shownName(await this.users.get(userId)) },
      dto,
    );
  }

  /** A child's place always waits for the school's approval. */
  joinChild({
    guardianId,
    childId,
    name,
    ...dto
  }: JoinLineDto & { guardianId: string; childId: string; name: string }): Promise<LineMember> {
    return this.apply({ userId: guardianId, childId, name }, dto);
  }

  private async findLine(userId: string, code: string): Promise<LineWithWays | null> {
    await this.limits.spend('code-tries', userId, codeTries);
    return this.prisma.db.line.findFirst({
      where: { code, status: { not: 'archived' } },
      include: withWays,
    });
  }

  private apply(applicant: Applicant, { code, stopId }: JoinLineDto): Promise<LineMember> {
    return this.prisma.transaction(async () => {
      const { userId, childId } = applicant;
      const found = await this.findLine(userId, code);
      if (!found) throw ApiError.atField('code', 'codeUnknown');
      if ((found.kind === 'school') !== (childId !== null))
        throw ApiError.atField('code', childId ? 'notSchoolLine' : 'childrenOnly');
      await this.prisma.lock(`places:${userId}`);
      const line = await this.places.lockLine(found.id);
      const stops = chooseStops(lastingRoute(line, this.clock.today()), stopId);
      const held = await this.findHeld(applicant, line);
      if (held) return held;

      const needsApproval = line.requiresApproval || childId !== null;
      const state = needsApproval
        ? 'pending'
        : (await this.places.hasRoom(line))
          ? 'active'
          : 'waitlisted';
      const member = await this.prisma.db.lineMember.create({
        data: {
          ...applicant,
          ...stops,
          lineId: line.id,
          state,
          validFrom: this.places.today,
          joinedAt: this.clock.now(),
        },
      });
      await this.places.announce([member]);
      const kind = needsApproval ? 'memberApplied' : 'memberJoined';
      await this.inbox.notify(
        (await this.parties.listAdminIds(line)).map((adminId) => ({
          userId: adminId,
          kind,
          values: { line: line.name },
        })),
      );
      return member;
    });
  }

  /** Their place on this very line, so that a double tap joins once. It refuses what stands in the way. */
  private async findHeld(
    { userId, childId }: Applicant,
    line: LineWithWays,
  ): Promise<LineMember | undefined> {
    const { db } = this.prisma;
    const mine = await this.places.list({ userId, childId });
    const held = mine.find(({ lineId }) => lineId === line.id);
    if (held) return held;
    const barred = await db.lineMember.count({
      where: { lineId: line.id, userId, childId, state: { in: ['removed', 'declined'] } },
    });
    if (barred) throw ApiError.atField('code', 'cannotRejoin');
    const others = await db.line.findMany({
      where: { id: { in: mine.map(({ lineId }) => lineId) } },
      include: withWays,
    });
    const clash = others.find((other) => runAtOnce(other, line));
    if (clash) throw new ApiError('alreadySeated', { line: clash.name });
    return undefined;
  }
}
