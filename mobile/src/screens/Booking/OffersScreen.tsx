import { useEndpoint, useText } from '@fleet/client';
import {
  type DoorToDoorOffer,
  type OfferResults,
  addServiceDays,
  bookingsApi,
  horizonDays,
} from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, Callout, DayStrip, EmptyState, Loaded, Page, ListHeading } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { OfferCard } from './parts/OfferCard';
import { journeyOf } from './parts/useSeatRequests';
import { searchMessages } from './search-messages';
import { serverToday } from '../../api/server-clock';

const liveRefreshMs = 15_000;

const hasLiveSeat = (results?: OfferResults): boolean =>
  results?.offers.some((offer) => offer.onItsWay && offer.seatsLeft > 0) ?? false;

export function OffersScreen({ navigation, route }: ScreenProps<'Offers'>): ReactElement {
  const t = useText(searchMessages);
  const { query, fromLabel, toLabel } = route.params;
  const today = serverToday();
  const search = useEndpoint(
    bookingsApi.search,
    { query },
    { refetchInterval: ({ state }) => hasLiveSeat(state.data) && liveRefreshMs },
  );

  const card = (offer: DoorToDoorOffer): ReactElement => (
    <OfferCard
      key={offer.tripId}
      offer={offer}
      onPress={() =>
        navigation.navigate('ConfirmBooking', { ...journeyOf(offer), childId: query.childId })
      }
    />
  );

  return (
    <Page
      badge={t('service')}
      title={t('offers')}
      subtitle={t('between', { from: fromLabel, to: toLabel })}
    >
      <DayStrip
        label={t('day')}
        min={today}
        max={addServiceDays(today, horizonDays)}
        value={query.date ?? today}
        onChange={(date) => navigation.setParams({ query: { ...query, date } })}
      />
      <Loaded query={search}>
        {({ offers, alternatives }) =>
          offers.length + alternatives.length === 0 ? (
            <EmptyState icon="bus-outline" title={t('noOffers')} body={t('noOffersHint')}>
              <Button kind="secondary" label={t('changeSearch')} onPress={navigation.goBack} />
            </EmptyState>
          ) : (
            <>
              {offers.length === 0 && <Callout title={t('noOffers')} text={t('noOffersHint')} />}
              {offers.map(card)}
              {alternatives.length > 0 && <ListHeading>{t('alternatives')}</ListHeading>}
              {alternatives.map(card)}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
