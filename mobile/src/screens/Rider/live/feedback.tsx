import { useClient, useDtoForm, useText } from '@fleet/client';
import { RateTripDto, ReportProblemDto, problemTopics, tripsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  Dialog,
  FormError,
  Icon,
  Row,
  Tappable,
  TextField,
  showToast,
} from '../../../components';
import { messages } from './messages';

interface FeedbackProps {
  tripId: string;
  onClose: () => void;
}

export function RateDialog({ tripId, onClose }: FeedbackProps): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const form = useDtoForm(RateTripDto, { defaultValues: { stars: 0, comment: '' } });
  const { field: stars } = useController({ control: form.control, name: 'stars' });
  const send = form.submit(async (body) => {
    await client.call(tripsApi.rate, { params: { id: tripId }, body });
    client.refetch([tripsApi.get.path]);
    showToast(t('rated'));
    onClose();
  });
  return (
    <Dialog title={t('rateTitle')} onClose={onClose}>
      <Row spread role="radiogroup" aria-label={t('rate')}>
        {[1, 2, 3, 4, 5].map((count) => (
          <Tappable
            key={count}
            role="radio"
            aria-label={t('stars', { count })}
            aria-checked={count === stars.value}
            onPress={() => stars.onChange(count)}
          >
            <Icon name="star" size={44} color={count <= stars.value ? 'warning' : 'borderStrong'} />
          </Tappable>
        ))}
      </Row>
      <TextField multiline control={form.control} name="comment" label={t('comment')} />
      <FormError control={form.control} />
      <Button
        label={t('send')}
        disabled={!stars.value}
        busy={form.formState.isSubmitting}
        onPress={send}
      />
    </Dialog>
  );
}

export function ProblemDialog({ tripId, onClose }: FeedbackProps): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const form = useDtoForm(ReportProblemDto, { defaultValues: { note: '' } });
  const send = form.submit(async (body) => {
    await client.call(tripsApi.report, { params: { id: tripId }, body });
    showToast(t('reported'));
    onClose();
  });
  return (
    <Dialog title={t('report')} onClose={onClose}>
      <ChoiceField
        control={form.control}
        name="topic"
        label={t('topic')}
        options={problemTopics.map((value) => ({ value, label: t(value) }))}
      />
      <TextField multiline control={form.control} name="note" label={t('comment')} />
      <FormError control={form.control} />
      <Button label={t('send')} busy={form.formState.isSubmitting} onPress={send} />
    </Dialog>
  );
}
