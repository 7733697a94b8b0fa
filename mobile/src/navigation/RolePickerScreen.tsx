import { useMe, useText } from '@fleet/client';
import type { ReactElement } from 'react';
import { ListRow, Page } from '../components';
import { rememberTab } from '../storage/preferences';
import { messages } from './messages';
import type { RoleTab } from './role-tabs';

export function RolePickerScreen({ tabs }: { tabs: RoleTab[] }): ReactElement {
  const t = useText(messages);
  const me = useMe();
  return (
    <Page title={t('pickTitle')} subtitle={t('pickBody')}>
      {tabs.map(({ name, icon, accent }) => (
        <ListRow
          key={name}
          icon={icon}
          accent={accent}
          title={t(name)}
          detail={t(`${name}About`)}
          onPress={() => rememberTab(me.id, name)}
        />
      ))}
    </Page>
  );
}
