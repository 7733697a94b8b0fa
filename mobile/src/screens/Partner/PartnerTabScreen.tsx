import { historyMessages, useText, words } from '@fleet/client';
import { type VehicleListing, vehiclesApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { EmptyState, isolated, ListPage, ListRow, PlateBadge } from '../../components';
import { MenuButton } from '../../navigation/MenuButton';
import { useAppNavigation } from '../../navigation/types';
import { usePagedList } from './usePagedList';

export function PartnerTabScreen(): ReactElement {
  const t = useText(historyMessages);
  const word = useText(words);
  const navigation = useAppNavigation();
  return (
    <ListPage
      {...usePagedList<VehicleListing>(vehiclesApi.list)}
      title={t('vehicles')}
      subtitle={t('historyHint')}
      menu={<MenuButton />}
      keyOf={({ id }) => id}
      renderItem={({ id, plate, category, seats, lines }) => (
        <ListRow
          title={`${word(category)} · ${word('seats', { count: seats })}`}
          detail={lines.map(isolated).join('\n')}
          end={<PlateBadge plate={plate} />}
          onPress={() => navigation.navigate('VehicleTrips', { vehicleId: id, plate })}
        />
      )}
      empty={<EmptyState icon="bus-outline" title={t('noVehicles')} body={t('noVehiclesHint')} />}
    />
  );
}
