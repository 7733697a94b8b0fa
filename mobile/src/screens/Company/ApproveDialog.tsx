import { useAction, useEndpoint, useText } from '@fleet/client';
import { addServiceDays, partnersApi, plansApi, type PlanDetail } from '@fleet/contracts';
import { useState, type ReactElement } from 'react';
import { Button, Choices, DayStrip, Dialog, ErrorNote, showToast, Text } from '../../components';
import { messages } from './messages';
import { serverToday } from '../../api/server-clock';

export function ApproveDialog({
  plan: { id, revision },
  onClose,
}: {
  plan: PlanDetail;
  onClose: () => void;
}): ReactElement {
  const t = useText(messages);
  const tomorrow = addServiceDays(serverToday(), 1);
  const [startsOn, setStartsOn] = useState(tomorrow);
  const [partnerId, setPartnerId] = useState('');
  const options = (useEndpoint(partnersApi.choices).data ?? []).map(({ id: value, name }) => ({
    value,
    label: name,
  }));
  const approve = useAction(plansApi.approve, {
    onSuccess: () => {
      onClose();
      showToast(t('approvedDone'));
    },
  });
  return (
    <Dialog title={t('approveAll')} onClose={onClose}>
      <Text variant="section">{t('startsOn')}</Text>
      <DayStrip
        label={t('startsOn')}
        value={startsOn}
        onChange={setStartsOn}
        min={tomorrow}
        max={addServiceDays(tomorrow, 30)}
      />
      <Text variant="section">{t('partner')}</Text>
      <Choices
        label={t('partner')}
        options={[...options, { value: '', label: t('partnerLater') }]}
        value={partnerId}
        onChoose={setPartnerId}
      />
      <ErrorNote error={approve.error} />
      <Button
        label={t('approve')}
        busy={approve.isPending}
        onPress={() =>
          approve.mutate({
            params: { id },
            body: { revision, startsOn, partnerId: partnerId || null },
          })
        }
      />
    </Dialog>
  );
}
