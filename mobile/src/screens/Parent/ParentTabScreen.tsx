import { useEndpoint, useText } from '@fleet/client';
import { type ChildView, childrenApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, EmptyState, ListPage, ListRow } from '../../components';
import { MenuButton } from '../../navigation/MenuButton';
import { useAppNavigation } from '../../navigation/types';
import { messages } from './messages';
import { useChildDay } from './useChildDay';

function ChildRow({ child }: { child: ChildView }): ReactElement {
  const navigation = useAppNavigation();
  const { summary } = useChildDay(child.id);
  return (
    <ListRow
      icon="school"
      accent="school"
      title={child.name}
      detail={summary ?? child.school}
      onPress={() => navigation.navigate('Child', { childId: child.id })}
    />
  );
}

export function ParentTabScreen(): ReactElement {
  const t = useText(messages);
  const navigation = useAppNavigation();
  const children = useEndpoint(childrenApi.list);
  return (
    <ListPage
      title={t('children')}
      menu={<MenuButton />}
      query={children}
      items={children.data}
      keyOf={({ id }) => id}
      renderItem={(child) => <ChildRow child={child} />}
      empty={
        <EmptyState
          icon="school-outline"
          accent="school"
          title={t('noChildren')}
          body={t('noChildrenBody')}
        />
      }
      footer={
        <Button icon="add" label={t('addChild')} onPress={() => navigation.navigate('AddChild')} />
      }
    />
  );
}
