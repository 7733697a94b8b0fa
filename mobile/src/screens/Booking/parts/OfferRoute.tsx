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
  const tags = { [board.stopId]: t('yourStop'), [alight.stopId]: t('lastStop') };
  return (
    <>
      <CityMap
        height={180}
        routes={[{ id: 'ride', path }]}
        stops={stops.map(({ stopId: id, lat, lng }) => ({
          id,
          lat,
          lng,
          look: tags[id] ? 'mine' : 'plain',
        }))}
      />
      <Card>
        <StopTimeline
          stops={stops.map(({ stopId: id, name, at }) => ({
            id,
            title: format.name(name),
            time: format.time(at),
            tag: tags[id],
          }))}
        />
      </Card>
    </>
  );
}
