import { useFormat, useText } from '@fleet/client';
import type { OfferDetail } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Card, Choices, SwitchRow, Text } from '../../../components';
import { searchMessages } from '../search-messages';
import { useJourneyText } from './useJourneyText';

export interface BookingChoices {
  /** Empty for one way. */
  backTripId: string;
  /** Null unless it repeats. */
  days: number[] | null;
}

interface BookingOptionsProps {
  offer: OfferDetail;
  choices: BookingChoices;
  onChange: (choices: BookingChoices) => void;
}

export function BookingOptions({ offer, choices, onChange }: BookingOptionsProps): ReactElement {
  const t = useText(searchMessages);
  const format = useFormat();
  const text = useJourneyText();
  const { backTripId, days } = choices;
  const back = offer.waysBack.find(({ tripId }) => tripId === backTripId);
  const waysBack = offer.waysBack.map(({ tripId, board, seatsLeft }) => ({
    value: tripId,
    label: seatsLeft > 0 ? format.time(board.at) : t('fullAt', { time: format.time(board.at) }),
  }));
  return (
    <>
      {waysBack.length > 0 && (
        <Card title={t('wayBack')}>
          <Choices
            label={t('wayBack')}
            options={[{ value: '', label: t('oneWay') }, ...waysBack]}
            value={backTripId}
            onChoose={(tripId) => onChange({ days, backTripId: tripId })}
          />
          {back && (
            <Text variant="detail" color="secondary">
              {`${text.ends(back)}\n${text.price(back)}`}
            </Text>
          )}
        </Card>
      )}
      {offer.runsOn.length > 0 && (
        <Card>
          <SwitchRow
            label={t('repeat')}
            hint={t('repeatHint')}
            value={days !== null}
            onChange={(on) => onChange({ backTripId, days: on ? offer.runsOn : null })}
          />
          {days && (
            <Choices
              label={t('days')}
              options={offer.runsOn.map((value) => ({ value, label: format.weekday(value) }))}
              value={days}
              onChoose={(day) =>
                onChange({
                  backTripId,
                  days: days.includes(day) ? days.filter((other) => other !== day) : [...days, day],
                })
              }
            />
          )}
        </Card>
      )}
    </>
  );
}
