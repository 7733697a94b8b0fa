import { useAction, useText } from '@fleet/client';
import type { ColleagueView, companiesApi, partnersApi } from '@fleet/contracts';
import { useState, type ReactNode } from 'react';
import { RenameDialog, RowMenu, useConfirm } from '../../kit';
import { InviteDialog } from './InviteDialog';
import { messages } from './operator-messages';

interface MenuProps {
  api: typeof companiesApi | typeof partnersApi;
  organisation: { id: string; name: string; admins: ColleagueView[] };
}

/** What the operator can do to a company or a partner. */
export function OrganisationMenu({
  api,
  organisation: { id, name, admins },
}: MenuProps): ReactNode {
  const t = useText(messages);
  const confirm = useConfirm();
  const [dialog, setDialog] = useState<'rename' | 'invite' | null>(null);
  const rename = useAction(api.rename);
  const invite = useAction(api.inviteAdmin);
  const remove = useAction(api.removeAdmin);
  const close = (): void => setDialog(null);
  const removals = admins.map((admin) => {
    const label = t('removeAdmin', { name: admin.name });
    const onConfirm = (): Promise<void> => remove.mutateAsync({ params: { id, userId: admin.id } });
    const body = t('removeAdminBody', { organisation: name });
    return {
      label,
      danger: true,
      onClick: () => confirm({ title: label, body, confirmLabel: label, danger: true, onConfirm }),
    };
  });

  return (
    <>
      <RowMenu
        name={name}
        actions={[
          { label: t('inviteAdmin'), onClick: () => setDialog('invite') },
          { label: t('rename'), onClick: () => setDialog('rename') },
          ...removals,
        ]}
      />
      {dialog === 'rename' && (
        <RenameDialog
          title={t('rename')}
          name={name}
          onSave={(body) => rename.mutateAsync({ params: { id }, body })}
          onClose={close}
        />
      )}
      {dialog === 'invite' && (
        <InviteDialog
          title={t('inviteAdmin')}
          onSave={(body) => invite.mutateAsync({ params: { id }, body })}
          onClose={close}
        />
      )}
    </>
  );
}
