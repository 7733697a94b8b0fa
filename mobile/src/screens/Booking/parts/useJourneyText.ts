import { useFormat, useText } from '@fleet/client';
import type { CancelRules, Journey } from '@fleet/contracts';
import { subMinutes } from 'date-fns/subMinutes';
import { useServerNow } from '../../../hooks/useServerNow';
import { searchMessages } from '../search-messages';

type Fare = Pick<Journey, 'farePiastres' | 'payer'>;

interface JourneyText {
  /** For the corner of a card. */
  price(fare: Fare): string;
  /** With how it is paid. */
  fare(fare: Fare): string;
  ends(journey: Journey): string;
  /** Until the bus reaches the boarding stop. */
  eta(journey: Journey): string;
  rules(journey: Journey, rules: CancelRules): string;
}

export function useJourneyText(): JourneyText {
  const t = useText(searchMessages);
  const format = useFormat();
  const nowMs = useServerNow();

  function price({ farePiastres, payer }: Fare): string {
    if (payer === 'employer') return t('employerPays');
    return farePiastres > 0 ? format.money(farePiastres) : t('free');
  }

  return {
    price,
    fare: (fare) => (paysCash(fare) ? t('cashFare', { fare: price(fare) }) : price(fare)),
    ends: ({ board, alight }) =>
      t('between', { from: format.name(board.name), to: format.name(alight.name) }),
    eta: ({ board }) =>
      t('onItsWay', { time: format.duration(Math.max(60, (Date.parse(board.at) - nowMs) / 1000)) }),
    rules({ board }, rules) {
      const cutOff = subMinutes(board.at, rules.freeCancelMin);
      const { strikeLimit: limit, strikeWindowDays: window, restrictionDays: days } = rules;
      const free =
        cutOff.getTime() > nowMs
          ? t('freeUntil', { time: format.dateTime(cutOff) })
          : t('pastCutOff');
      return days > 0 ? `${free} ${t('strikeRule', { limit, window, days })}` : free;
    },
  };
}

export function paysCash({
  farePiastres,
  payer,
}: {
  farePiastres: number;
  payer: string | null;
}): boolean {
  return payer === 'rider' && farePiastres > 0;
}
