import { carShareWords, useAction, useEndpoint, useText } from '@fleet/client';
import { type MyCarShare, carShareApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, EmptyState, ErrorNote, Loaded, Page, ask } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { GroupCard } from './GroupCard';
import { messages } from './messages';

function Standing({ offices, profile, group }: MyCarShare): ReactElement {
  const t = useText(messages);
  if (group) return <GroupCard group={group} />;
  const stage = profile ? 'waiting' : offices.length ? 'intro' : 'noOffice';
  return <EmptyState icon="people" accent="carShare" title={t(stage)} body={t(`${stage}Body`)} />;
}

function NextSteps({ offices, profile }: MyCarShare): ReactElement {
  const t = useText(messages);
  const navigation = useAppNavigation();
  const leave = useAction(carShareApi.leave);
  const openForm = (): void => navigation.navigate('CarShareProfile');

  async function askToLeave(): Promise<void> {
    const label = t('leave');
    if (await ask({ title: label, body: t('leaveBody'), confirmLabel: label, danger: true }))
      leave.mutate();
  }

  if (offices.length === 0)
    return <Button label={t('enterCode')} onPress={() => navigation.navigate('JoinLine')} />;
  if (!profile) return <Button label={t('optIn')} onPress={openForm} />;
  return (
    <>
      <ErrorNote error={leave.error} />
      <Button kind="secondary" label={t('edit')} onPress={openForm} />
      <Button kind="danger" label={t('leave')} busy={leave.isPending} onPress={askToLeave} />
    </>
  );
}

export function CarShareScreen(): ReactElement {
  const shared = useText(carShareWords);
  const mine = useEndpoint(carShareApi.mine);
  return (
    <Page title={shared('title')} footer={mine.data && <NextSteps {...mine.data} />}>
      <Loaded query={mine}>{(data) => <Standing {...data} />}</Loaded>
    </Page>
  );
}
