import {
  type DoorToDoorOffer,
  type OfferResults,
  type OfferSearchQuery,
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
import { type BoardingWindow, Passages } from './passages.service';
import { UnmetDemand } from './unmet-demand.service';

/** Wide enough for a long ride or a late bus. The ranking applies the exact limits. */
const matchHours = { hoursBefore: 6, hoursAfter: 3 };
/** The same day first, then across a weekend. */
const alternativeHours = [
  { hoursBefore: 12, hoursAfter: 12 },
  { hoursBefore: 24, hoursAfter: 96 },
];

const matchReach = { walkM: longestWalkM, mostPairs: 600 };
const alternativeReach = { walkM: longestAlternativeWalkM, mostPairs: 60 };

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

    const around = wish.atMs;
    const pairs = await this.stops.listPairs(rider, ends, matchReach);
    const offers = pickMatches(
      await this.listOffers(rider, pairs, { around, ...matchHours }),
      wish,
    );
    if (offers.some((offer) => offer.seatsLeft > 0)) return { offers, alternatives: [] };

    await this.demand.record(rider.userId, ends, new Date(around));
    const wider = await this.stops.listPairs(rider, ends, alternativeReach);
    for (const hours of alternativeHours) {
      const alternatives = pickAlternatives(
        await this.listOffers(rider, wider, { around, ...hours }),
        wish,
      );
      if (alternatives.length > 0) return { offers, alternatives };
    }
    return { offers, alternatives: [] };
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
    window: BoardingWindow,
  ): Promise<DoorToDoorOffer[]> {
    const walksTo = new Map(pairs.map((pair) => [pair.fromStopId, pair.walkToM]));
    const walksFrom = new Map(pairs.map((pair) => [pair.toStopId, pair.walkFromM]));
    const now = this.clock.now();
    const passages = await this.passages.listOpen(rider, pairs, window);
    return passages.map((passage) =>
      withWalks(
        describeOffer(passage, now),
        walksTo.get(passage.board.stopId) ?? 0,
        walksFrom.get(passage.alight.stopId) ?? 0,
      ),
    );
  }
}
