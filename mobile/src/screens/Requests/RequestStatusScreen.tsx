import { useAction, useEndpoint, useFormat, useText, words } from '@fleet/client';
import {
  type RequestView,
  cancellableRequestStates,
  endedRequestStates,
  requestStateLabels,
  requestSteps,
  requestsApi,
} from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, Card, ErrorNote, Loaded, Page, StopTimeline, ask } from '../../components';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';
import { ChatButton } from '../Chat/ChatButton';
import { messages } from './messages';
import { RequestFacts } from './RequestFacts';
import { CrewRow } from '../../trips/CrewRow';

function Steps({ state }: Pick<RequestView, 'state'>): ReactElement | null {
  const format = useFormat();
  const reached = requestSteps.findIndex((step) => step === state);
  if (reached < 0) return null;
  return (
    <Card>
      <StopTimeline
        accent="requests"
        stops={requestSteps.map((step, index) => ({
          id: step,
          title: format.name(requestStateLabels[step]),
          state: index < reached ? 'passed' : index === reached ? 'current' : 'ahead',
        }))}
      />
    </Card>
  );
}

function RequestStatus({ request }: { request: RequestView }): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const navigation = useAppNavigation();
  const confirm = useAction(requestsApi.confirm);
  const cancel = useAction(requestsApi.cancel);
  const { id, state, trip, pricePiastres, expiresAt } = request;
  const params = { id };

  async function askToCancel(): Promise<void> {
    const fee = state === 'assigned' ? request.cancelFeePiastres : null;
    const sure = await ask({
      title: t('cancelTitle'),
      body: fee ? t('cancelFeeBody', { fee: format.money(fee) }) : t('cancelBody'),
      confirmLabel: t('cancel'),
      cancelLabel: t('keep'),
      danger: true,
    });
    if (!sure) return;
    confirm.reset();
    cancel.mutate({ params, body: { acceptFee: !!fee } });
  }

  const footer = (
    <>
      <ErrorNote error={cancel.error ?? confirm.error} />
      {state === 'quoted' && pricePiastres ? (
        <Button
          label={t('confirm', { price: format.money(pricePiastres) })}
          busy={confirm.isPending}
          onPress={() => confirm.mutate({ params, body: { pricePiastres } })}
        />
      ) : null}
      {trip && (
        <Button
          icon="navigate"
          label={t('track')}
          onPress={() => navigation.navigate('LiveTrip', { tripId: trip.id })}
        />
      )}
      {cancellableRequestStates.includes(state) && (
        <Button kind="danger" label={t('cancel')} busy={cancel.isPending} onPress={askToCancel} />
      )}
    </>
  );

  return (
    <Page
      title={format.name(requestStateLabels[state])}
      subtitle={t(`next.${state}`, { until: expiresAt ? format.dateTime(expiresAt) : '' })}
      badge={word(request.category)}
      accent="requests"
      actions={<ChatButton round threadId={id} title={request.dropoff.label} />}
      footer={!endedRequestStates.includes(state) && footer}
    >
      {trip && (
        <Card compact>
          <CrewRow crew={trip} />
        </Card>
      )}
      <RequestFacts request={request} />
      <Steps state={state} />
    </Page>
  );
}

export function RequestStatusScreen({ route }: ScreenProps<'RequestStatus'>): ReactElement {
  const t = useText(messages);
  const request = useEndpoint(requestsApi.get, { params: { id: route.params.requestId } });
  if (request.data) return <RequestStatus request={request.data} />;
  return (
    <Page title={t('service')}>
      <Loaded query={request}>{() => null}</Loaded>
    </Page>
  );
}
