import { useEndpoint, useText } from '@fleet/client';
import { requestsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, EmptyState, ListPage } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { messages } from './messages';
import { RequestRow } from './RequestRow';

export function MyRequestsScreen({ navigation }: ScreenProps<'MyRequests'>): ReactElement {
  const t = useText(messages);
  const requests = useEndpoint(requestsApi.mine, { query: { limit: 200 } });
  return (
    <ListPage
      title={t('mine')}
      badge={t('service')}
      accent="requests"
      query={requests}
      items={requests.data?.items}
      keyOf={({ id }) => id}
      renderItem={(request) => <RequestRow request={request} />}
      empty={<EmptyState icon="car" accent="requests" title={t('none')} body={t('noneBody')} />}
      footer={<Button label={t('title')} onPress={() => navigation.navigate('RequestVehicle')} />}
    />
  );
}
