import { useFormat, useText } from '@fleet/client';
import type { DoorToDoorOffer, SeatOffer } from '@fleet/contracts';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactElement } from 'react';
import { Badge } from '../../../components';
import { searchMessages } from '../search-messages';
import { JourneyCard } from './JourneyCard';
import { useJourneyText } from './useJourneyText';

const fewSeats = 3;

export function OfferBadges({ offer }: { offer: SeatOffer }): ReactElement {
  const t = useText(searchMessages);
  const text = useJourneyText();
  const count = offer.seatsLeft;
  return (
    <>
      {offer.onItsWay && <Badge color="success" icon="radio" label={text.eta(offer)} />}
      <Badge
        color={count > fewSeats ? 'lines' : 'warning'}
        label={count > 0 ? t('seatsLeft', { count }) : t('full')}
      />
    </>
  );
}

export function OfferCard({
  offer,
  onPress,
}: {
  offer: SeatOffer | DoorToDoorOffer;
  onPress: () => void;
}): ReactElement {
  const t = useText(searchMessages);
  const format = useFormat();
  return (
    <JourneyCard journey={offer} onPress={onPress}>
      <OfferBadges offer={offer} />
      {'leaveAt' in offer && (
        <Badge
          color="secondary"
          label={t('doorToDoor', {
            time: format.duration(differenceInSeconds(offer.arriveAt, offer.leaveAt)),
          })}
        />
      )}
    </JourneyCard>
  );
}
