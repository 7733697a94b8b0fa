import { useFormat, useText } from '@fleet/client';
import type { CancelRules, Journey } from '@fleet/contracts';
import { subMinutes } from 'date-fns/subMinutes';
import { useServerNow } from '../../../hooks/useServerNow';
import { searchMessages } from '../search-messages';
import { isolated } from '../../../components';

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
      t('ends', {
        from: isolated(format.name(board.name)),
        to: isolated(format.name(alight.name)),
      }),
    eta: ({ board }) =>
      t('onItsWay', { time: format.duration(Math.max(60, (Date.parse(board.at) - nowMs) / 1000)) }),
    rules({ board }, rules) {
      const cutOff = subMinutes(board.at, rules.freeCancelMin);
      const strikeRule = t('strikeRule', {
        limit: rules.strikeLimit,
        window: t('dayCount', { count: rules.strikeWindowDays }),
        days: t('dayCount', { count: rules.restrictionDays }),
      });
      const free =
        cutOff.getTime() > nowMs
          ? t('freeUntil', { time: format.dateTime(cutOff) })
          : t('pastCutOff');
      return rules.restrictionDays > 0 ? `${free} ${strikeRule}` : free;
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
