import { useAction, useText } from '@fleet/client';
import { type Membership, membersApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { Button, Dialog, ErrorNote, showToast } from '../../../components';
import { messages } from './messages';
import { WayStops } from './WayStops';

export function ChangeStopDialog({
  place,
  onClose,
}: {
  place: Membership;
  onClose: () => void;
}): ReactElement {
  const t = useText(messages);
  const [stopId, setStopId] = useState(place.stopId);
  const change = useAction(membersApi.changeStop, {
    onSuccess() {
      showToast(t('stopSaved'));
      onClose();
    },
  });
  return (
    <Dialog title={t('changeStop')} body={t('changeStopBody')} onClose={onClose}>
      <WayStops way={place.line.ways.toSite} myStopId={stopId} onChoose={setStopId} />
      <ErrorNote error={change.error} />
      <Button
        label={t('saveStop')}
        disabled={stopId === place.stopId}
        busy={change.isPending}
        onPress={() => change.mutate({ params: { id: place.id }, body: { stopId } })}
      />
    </Dialog>
  );
}
