import { useEndpoint, useFormat, useText } from '@fleet/client';
import { type LatLng, type RequestRate, requestsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Badge, Card, Loaded, Row, Text } from '../../components';
import { messages } from './messages';

interface EstimateCardProps {
  rate: RequestRate;
  pickup: LatLng;
  dropoff: LatLng;
}

const pointOf = ({ lat, lng }: LatLng): LatLng => ({ lat, lng });

export function EstimateCard({ rate, pickup, dropoff }: EstimateCardProps): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const estimate = useEndpoint(requestsApi.estimate, {
    body: { category: rate.category, pickup: pointOf(pickup), dropoff: pointOf(dropoff) },
  });
  return (
    <Card compact>
      <Loaded query={estimate}>
        {({ estimatePiastres, distanceM }) => (
          <>
            <Row spread wrap>
              <Text variant="section">{t('estimate')}</Text>
              {rate.example && <Badge color="secondary" label={t('exampleRates')} />}
            </Row>
            <Text variant="headline">{format.money(estimatePiastres)}</Text>
            <Text variant="detail">
              {t('estimateNote', { distance: format.distance(distanceM) })}
            </Text>
          </>
        )}
      </Loaded>
    </Card>
  );
}
