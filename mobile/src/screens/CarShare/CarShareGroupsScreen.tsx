import {
  carShareWords,
  useAction,
  useDtoForm,
  useEndpoint,
  useFormat,
  useText,
  words,
} from '@fleet/client';
import { type CarShareGroupView, CarShareVehicleDto, carShareApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Dialog,
  EmptyState,
  ErrorNote,
  FormError,
  ListPage,
  TextField,
  ask,
} from '../../components';
import { GroupCard } from './GroupCard';
import { messages } from './messages';

function VehicleDialog({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const shared = useText(carShareWords);
  const word = useText(words);
  const assign = useAction(carShareApi.assignVehicle, { onSuccess: onClose });
  const { control, submit } = useDtoForm(CarShareVehicleDto, {
    defaultValues: { plate: '', model: '' },
  });
  const send = submit((body) => assign.mutateAsync({ params: { id }, body }));
  return (
    <Dialog title={shared('assign')} onClose={onClose}>
      <TextField control={control} name="plate" label={shared('plate')} />
      <TextField control={control} name="model" label={shared('model')} />
      <FormError control={control} />
      <Button label={word('save')} busy={assign.isPending} onPress={send} />
    </Dialog>
  );
}

function ManagedGroup({ group }: { group: CarShareGroupView }): ReactElement {
  const shared = useText(carShareWords);
  const remove = useAction(carShareApi.removeVehicle);
  const [assigning, setAssigning] = useState(false);
  const isLent = group.vehicle?.kind === 'company';

  async function askToTakeBack(): Promise<void> {
    const label = shared('takeBack');
    if (
      await ask({ title: label, body: shared('takeBackBody'), confirmLabel: label, danger: true })
    )
      remove.mutate({ params: { id: group.id } });
  }

  return (
    <GroupCard group={group}>
      <ErrorNote error={remove.error} />
      <Button
        small
        kind="secondary"
        label={shared(isLent ? 'takeBack' : 'assign')}
        busy={remove.isPending}
        onPress={isLent ? askToTakeBack : () => setAssigning(true)}
      />
      {assigning && <VehicleDialog id={group.id} onClose={() => setAssigning(false)} />}
    </GroupCard>
  );
}

export function CarShareGroupsScreen(): ReactElement {
  const t = useText(messages);
  const shared = useText(carShareWords);
  const format = useFormat();
  const groups = useEndpoint(carShareApi.groups, { query: { limit: 200 } });
  const unmatched = groups.data?.unmatched;
  return (
    <ListPage
      title={t('groups')}
      subtitle={unmatched ? t('unmatched', { people: format.number(unmatched) }) : undefined}
      query={groups}
      items={groups.data?.items}
      keyOf={({ id }) => id}
      renderItem={(group) => <ManagedGroup key={group.id} group={group} />}
      empty={
        <EmptyState
          icon="people"
          accent="carShare"
          title={shared('noGroups')}
          body={t('noGroupsBody')}
        />
      }
    />
  );
}
