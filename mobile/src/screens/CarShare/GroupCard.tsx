import { carShareWords, useFormat, useText } from '@fleet/client';
import type { CarShareGroupView } from '@fleet/contracts';
import type { ReactElement, ReactNode } from 'react';
import { Badge, Card, Divider, ListRow, PlateBadge, Text, ValueRow } from '../../components';
import { messages } from './messages';

function VehicleRow({ vehicle }: Pick<CarShareGroupView, 'vehicle'>): ReactElement {
  const shared = useText(carShareWords);
  if (!vehicle)
    return <ValueRow label={shared('vehicle')} value={shared('noVehicle')} color="warning" />;
  if (vehicle.kind === 'member')
    return (
      <ValueRow label={shared('vehicle')} value={shared('ownCar', { name: vehicle.ownerName })} />
    );
  return (
    <ValueRow
      label={vehicle.model ?? shared('vehicle')}
      value={<PlateBadge plate={vehicle.plate} />}
    />
  );
}

export function GroupCard(props: { group: CarShareGroupView; children?: ReactNode }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const { officeName, members, vehicle, saving } = props.group;
  return (
    <Card title={officeName}>
      {members.map(({ name, arriveTime, leaveTime, isMe }, index) => (
        <ListRow
          key={index}
          bare
          icon="person"
          accent="carShare"
          title={name}
          detail={t('times', { arrive: arriveTime, leave: leaveTime })}
          end={isMe && <Badge color="carShare" label={t('you')} />}
        />
      ))}
      <Divider />
      <VehicleRow vehicle={vehicle} />
      <ValueRow label={t('saving')} value={format.money(saving.monthPiastres)} color="carShare" />
      <Text variant="detail">
        {t('savingNote', { share: format.percent(saving.share) })}
        {saving.exampleRate && ` ${t('exampleRate')}`}
      </Text>
      {props.children}
    </Card>
  );
}
