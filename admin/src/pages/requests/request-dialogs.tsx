import { useAction, useDtoForm, useFormat, useText, words } from '@fleet/client';
import {
  AssignRequestDto,
  RequestPriceDto,
  requestsApi,
  suitsRequest,
  type RequestView,
} from '@fleet/contracts';
import type { ReactNode } from 'react';
import { FormDialog, joinDetails, MoneyField } from '../../kit';
import { CrewFields } from '../lines/CrewFields';
import { messages } from './request-messages';

export interface RequestDialogProps {
  request: RequestView;
  onClose: () => void;
}

export function QuoteDialog({ request, onClose }: RequestDialogProps): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const quote = useAction(requestsApi.quote);
  const { id, estimatePiastres, pricePiastres, distanceM } = request;
  const form = useDtoForm(RequestPriceDto, {
    defaultValues: { pricePiastres: pricePiastres ?? estimatePiastres },
  });
  return (
    <FormDialog
      title={t('quote')}
      hint={t('quoteHint', {
        estimate: format.money(estimatePiastres),
        distance: format.distance(distanceM),
      })}
      saveLabel={t('sendQuote')}
      form={form}
      onSave={(body) => quote.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <MoneyField name="pricePiastres" label={t('finalPrice')} data-autofocus />
    </FormDialog>
  );
}

export function AssignDialog({ request, onClose }: RequestDialogProps): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const assign = useAction(requestsApi.assign);
  const form = useDtoForm(AssignRequestDto);
  const { id, category, passengers, cargoNote, when } = request;
  const load = passengers ? word('riders', { count: passengers }) : cargoNote;
  return (
    <FormDialog
      title={t('assign')}
      hint={joinDetails([word(category), load, format.dateTime(when)])}
      form={form}
      onSave={(body) => assign.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <CrewFields fits={(vehicle) => suitsRequest(vehicle, request)} />
    </FormDialog>
  );
}
