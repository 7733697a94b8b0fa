import type { City } from '@fleet/city';
import { pageWindow, straightM } from '@fleet/contracts';
import type {
  Joiner,
  LatLng,
  Page,
  PageQuery,
  SeatJoinerDto,
  ServiceDate,
  StopOffer,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import type { Actor } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { minBy } from '../common/collections';
import type { StaffMember } from '../generated/prisma/client';
import { lastingRoute } from '../lines/dated-routes';
import { mostRiding } from '../lines/places-taken';
import { RosterSeats } from '../members/roster-seats.service';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { homeOf, isApproximate } from '../roster/locate-homes';
import { OwnSites } from '../roster/own-sites';
import { stillThereOn } from '../roster/staff-rows';
import { PlanRunner } from './plan-runner.service';
import { holdingOf } from './placements';
import {
  type BareStop,
  kerbOf,
  kerbStops,
  pickupTime,
  type RunningLine,
  sittingsOn,
} from './running-lines';
import { SiteFacts } from './site-facts.service';

const OFFERS_SHOWN = 3;

/** Seats people between re-plans, at stops that are served already. */
@Injectable()
export class Joiners {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly cities: CitiesService,
    private readonly ownSites: OwnSites,
    private readonly facts: SiteFacts,
    private readonly seats: RosterSeats,
    private readonly runner: PlanRunner,
  ) {}

  async list(
    actor: Actor,
    siteId: string,
    query: PageQuery,
  ): Promise<Page<Joiner> & { runningLines: number }> {
    const site = await this.ownSites.get(actor, siteId);
    const { settings } = await this.facts.settings(siteId, actor.language);
    this.runner.warmUp(site, settings);
    const [city, { maxWalkM }] = [this.cities.get(site.company.city), settings];
    const lines = await this.facts.runningLines(siteId);
    if (lines.length === 0) return { items: [], total: 0, runningLines: 0 };
    const sittings = new Map(sittingsOn(lines).map((sitting) => [sitting.personId, sitting]));
    const shiftIds = new Map<string | null, string | null>(
      lines.map(({ id, shiftId }) => [id, shiftId]),
    );
    const people = await this.prisma.db.staffMember.findMany({
      where: { siteId, ...stillThereOn(this.clock.today()) },
      orderBy: { searchKey: 'asc' },
    });
    const waiting = people.flatMap((person): { person: StaffMember; why: Joiner['why'] }[] => {
      const [sitting, home] = [sittings.get(person.id), homeOf(person)];
      if (!sitting) return [{ person, why: 'noSeat' }];
      if (shiftIds.get(sitting.lineId) !== person.shiftId) return [{ person, why: 'changedShift' }];
      return home && straightM(home, sitting.stop) > maxWalkM ? [{ person, why: 'moved' }] : [];
    });
    const { skip, take } = pageWindow(query);
    const items = waiting.slice(skip, skip + take).map(({ person, why }) => ({
      id: person.id,
      name: person.name,
      shiftId: person.shiftId,
      why,
      hasPin: homeOf(person) !== null,
      approximate: isApproximate(person),
      fromDate: this.startOf(person),
      offers: offersFor(city, person, lines, maxWalkM, this.startOf(person) ?? this.clock.today())
        .slice(0, OFFERS_SHOWN)
        .map(({ offer }) => offer),
    }));
    return { items, total: waiting.length, runningLines: lines.length };
  }

  async seat(actor: Actor, siteId: string, { staffId, stopId }: SeatJoinerDto): Promise<void> {
    const site = await this.ownSites.get(actor, siteId);
    await this.ownSites.exclusively(siteId, async () => {
      const person = orNotFound(
        await this.prisma.db.staffMember.findFirst({
          where: { id: staffId, siteId, ...stillThereOn(this.clock.today()) },
        }),
      );
      const { maxWalkM } = (await this.facts.settings(siteId, actor.language)).settings;
      const holding = orNotFound(holdingOf(person, site, this.clock.today()));
      const offers = offersFor(
        this.cities.get(site.company.city),
        person,
        await this.facts.runningLines(siteId),
        maxWalkM,
        holding.fromDate,
      );
      const chosen = offers.find(({ offer }) => offer.stopId === stopId);
      if (!chosen) throw new ApiError('planStopGone');
      const { offer, homeStopId } = chosen;
      const placement = {
        ...holding,
        lineId: offer.lineId,
        stopId,
        homeStopId,
        walkM: offer.walkM,
      };
      await this.seats.place([placement], holding.fromDate);
    });
  }

  private startOf({ fromDate }: StaffMember): string | null {
    return fromDate && fromDate > toDbDate(this.clock.today()) ? fromDbDate(fromDate) : null;
  }
}

/** Each line's nearest stop, where it has a free seat and is within the walk both ways. */
function offersFor(
  city: City,
  person: StaffMember,
  lines: RunningLine[],
  maxWalkM: number,
  fromDate: ServiceDate,
): { offer: StopOffer; homeStopId?: string }[] {
  const home = homeOf(person);
  if (!home) return [];
  return lines
    .filter(({ shiftId }) => shiftId === person.shiftId)
    .map((line) => lastingRoute(line, fromDate))
    .flatMap((line) => {
      const holders = line.members.filter(({ staffId }) => staffId !== person.id);
      const freeSeats = line.seats - mostRiding(holders, toDbDate(fromDate));
      const pickup =
        freeSeats > 0 && nearestOnFoot(city, home, kerbStops(line, 'toSite'), maxWalkM);
      if (!pickup) return [];
      const homeward = kerbStops(line, 'toHome');
      const dropOff = nearestOnFoot(city, home, homeward, maxWalkM);
      if (homeward.length > 0 && !dropOff) return [];
      const { stop, walkM } = pickup;
      const where = { stopId: stop.id, stopName: kerbOf(stop).name, time: pickupTime(line, stop) };
      return {
        offer: { ...where, lineId: line.id, lineName: line.name, walkM, freeSeats },
        homeStopId: dropOff?.stop.id,
      };
    })
    .sort((a, b) => a.offer.walkM - b.offer.walkM);
}

function nearestOnFoot(
  city: City,
  home: LatLng,
  stops: BareStop[],
  maxWalkM: number,
): { stop: BareStop; walkM: number } | undefined {
  const near = stops.filter((stop) => straightM(home, stop) <= maxWalkM);
  if (near.length === 0) return undefined;
  const reached = city
    .walk(home, near, maxWalkM)
    .flatMap((walkM, at) => (walkM === null ? [] : { stop: near[at], walkM: Math.round(walkM) }));
  return minBy(reached, ({ walkM }) => walkM);
}
