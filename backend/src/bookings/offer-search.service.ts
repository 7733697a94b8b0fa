import {
  type DoorToDoorOffer,
  type OfferResults,
  type OfferSearchQuery,
  type ServiceDate,
  addServiceDays,
  horizonDays,
  cairoDate,
  cairoInstant,
  cairoMinute,
  clockToMinute,
  findCityAt,
  serviceDaysBetween,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { type Ends, NearbyStops, type WalkablePair } from './nearby-stops.service';
import {
  longestAlternativeWalkM,
  longestWalkM,
  pickAlternatives,
  pickMatches,
  withWalks,
} from './offer-ranking';
import { describeOffer } from './passage';
import type { Rider } from './passage-sql';
import { Passages } from './passages.service';
import { UnmetDemand } from './unmet-demand.service';

/** Alternatives look further, so they keep to the quickest pairs of stops. */
const mostAlternativePairs = 30;
/** Enough to reach across a weekend. */
const alternativeDays = 3;

@Injectable()
export class OfferSearch {
  constructor(
    private readonly clock: Clock,
    private readonly cities: CitiesService,
    private readonly stops: NearbyStops,
    private readonly passages: Passages,
    private readonly demand: UnmetDemand,
  ) {}

  async search(rider: Rider, query: OfferSearchQuery): Promise<OfferResults> {
    const ends = this.readEnds(query);
    const now = this.clock.now();
    const date = query.date ?? cairoDate(now);
    const daysAhead = serviceDaysBetween(cairoDate(now), date);
    if (daysAhead < 0 || daysAhead > horizonDays) {
      throw ApiError.atField('date', 'tooFarAhead', { days: horizonDays });
    }
    const asked = cairoInstant(date, query.time ? clockToMinute(query.time) : cairoMinute(now));
    const wish = {
      mode: query.mode,
      atMs: Math.max(asked.getTime(), now.getTime()),
      nowMs: now.getTime(),
    };

    // The day before counts too: a night shift's trip home has its shift's service date.
    const fromDate = addServiceDays(date, -1);
    const pairs = await this.stops.listPairs(rider, ends, longestWalkM);
    const offers = pickMatches(
      await this.listOffers(rider, pairs, fromDate, addServiceDays(date, 1)),
      wish,
    );
    if (offers.some((offer) => offer.seatsLeft > 0)) return { offers, alternatives: [] };

    await this.demand.record(rider.userId, ends, new Date(wish.atMs));
    const wider = (await this.stops.listPairs(rider, ends, longestAlternativeWalkM)).slice(
      0,
      mostAlternativePairs,
    );
    const others = await this.listOffers(
      rider,
      wider,
      fromDate,
      addServiceDays(date, alternativeDays),
    );
    return { offers, alternatives: pickAlternatives(others, wish) };
  }

  private readEnds({ fromLat, fromLng, toLat, toLng }: OfferSearchQuery): Ends {
    const [from, to] = [
      { lat: fromLat, lng: fromLng },
      { lat: toLat, lng: toLng },
    ];
    const city = findCityAt(from);
    if (!city) throw ApiError.atField('from', 'outsideServiceArea');
    this.cities.requireServed(city, to, 'to');
    return { city, from, to };
  }

  private async listOffers(
    rider: Rider,
    pairs: WalkablePair[],
    fromDate: ServiceDate,
    toDate: ServiceDate,
  ): Promise<DoorToDoorOffer[]> {
    const walksTo = new Map(pairs.map((pair) => [pair.fromStopId, pair.walkToM]));
    const walksFrom = new Map(pairs.map((pair) => [pair.toStopId, pair.walkFromM]));
    const now = this.clock.now();
    const passages = await this.passages.listOpen(rider, pairs, fromDate, toDate);
    return passages.map((passage) =>
      withWalks(
        describeOffer(passage, now),
        walksTo.get(passage.board.stopId) ?? 0,
        walksFrom.get(passage.alight.stopId) ?? 0,
      ),
    );
  }
}
