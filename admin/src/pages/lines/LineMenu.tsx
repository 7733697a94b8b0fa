import { useAction, useText } from '@fleet/client';
import { linesApi, type LineDetail } from '@fleet/contracts';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { RenameDialog, RowMenu, useConfirm, useShowError } from '../../kit';
import { messages } from './messages';

/** The rarer things to do to a line. */
export function LineMenu({ line }: { line: LineDetail }): ReactNode {
  const t = useText(messages);
  const confirm = useConfirm();
  const navigate = useNavigate();
  const showError = useShowError();
  const update = useAction(linesApi.update);
  const setStatus = useAction(linesApi.setStatus);
  const decline = useAction(linesApi.decline, { onSuccess: () => navigate('/lines') });
  const [renaming, dialog] = useDisclosure();
  const params = { id: line.id };
  const askTo = (verb: 'pause' | 'archive'): void =>
    confirm({
      title: t(`${verb}Ask`, { name: line.name }),
      body: t(`${verb}Body`),
      confirmLabel: t(verb),
      danger: true,
      onConfirm: () => setStatus.mutateAsync({ params, body: { status: `${verb}d` } }),
    });
  const askToDecline = (): void =>
    confirm({
      title: t('declineAsk'),
      body: t('declineBody'),
      confirmLabel: t('decline'),
      danger: true,
      onConfirm: () => decline.mutateAsync({ params }),
    });

  if (line.status === 'archived') return null;
  if (!line.isOwner)
    return (
      line.offerState === 'offered' && (
        <Button variant="default" onClick={askToDecline}>
          {t('decline')}
        </Button>
      )
    );
  return (
    <>
      {line.status === 'paused' && (
        <Button
          loading={setStatus.isPending}
          onClick={() =>
            setStatus.mutate({ params, body: { status: 'active' } }, { onError: showError })
          }
        >
          {t('resume')}
        </Button>
      )}
      <RowMenu
        framed
        name={line.name}
        actions={[
          { label: t('rename'), onClick: dialog.open },
          { label: t('editStops'), onClick: () => navigate(`/lines/${line.id}/stops`) },
          line.status === 'active' && { label: t('pause'), onClick: () => askTo('pause') },
          { label: t('archive'), danger: true, onClick: () => askTo('archive') },
        ]}
      />
      {renaming && (
        <RenameDialog
          title={t('rename')}
          name={line.name}
          onSave={(body) => update.mutateAsync({ params, body })}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
