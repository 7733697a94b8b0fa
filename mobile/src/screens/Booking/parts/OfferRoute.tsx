import { useFormat, useText } from '@fleet/client';
import type { OfferDetail } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Card, CityMap, StopTimeline } from '../../../components';
import { searchMessages } from '../search-messages';

export function OfferRoute({
  offer: { stops, path, board, alight },
}: {
  offer: OfferDetail;
}): ReactElement {
  const t = useText(searchMessages);
  const format = useFormat();
  return (
    <>
      <CityMap
        height={150}
        routes={[{ id: 'ride', path }]}
        stops={stops.map(({ stopId: id, lat, lng }) => ({
          id,
          lat,
          lng,
          look: id === board.stopId || id === alight.stopId ? 'mine' : 'plain',
        }))}
      />
      <Card>
        <StopTimeline
          stops={[board, alight].map(({ stopId: id, name, at }) => ({
            id,
            title: format.name(name),
            time: format.time(at),
            detail:
              id === board.stopId ? t('stopsBetween', { count: stops.length - 2 }) : undefined,
          }))}
        />
      </Card>
    </>
  );
}
