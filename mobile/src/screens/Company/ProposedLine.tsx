import { useFormat, useText, words } from '@fleet/client';
import {
  longestWalkM,
  wholePounds,
  type PlanDetail,
  type PlannedLine,
  type PlannedStop,
} from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Badge, Card, Icon, Row, StopTimeline, Text } from '../../components';
import { messages } from './messages';

interface Props {
  plan: PlanDetail;
  line: PlannedLine;
  isOpen: boolean;
  onPress: () => void;
}

export function ProposedLine({ plan, line, isOpen, onPress }: Props): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const { number, toSite, vehicleType, riderCount, seats, approved } = line;
  const walk = (metres: number): string => t('walk', { walk: format.distance(metres) });
  function boarding({ riders }: PlannedStop): string {
    const isApproximate = plan.people.some(
      ({ id, approximate }) => approximate && riders.some((rider) => rider.id === id),
    );
    const parts = [
      word('riders', { count: riders.length }),
      walk(Math.max(...riders.map(({ walkM }) => walkM))),
    ];
    return [...parts, ...(isApproximate ? [t('approximate')] : [])].join(' · ');
  }
  return (
    <Card compact chosen={isOpen} onPress={onPress}>
      <Row>
        <Text variant="cardTitle" grow>
          {t('line', { number })}
        </Text>
        <Badge
          label={format.ltr(`${vehicleType} ${riderCount}/${seats}`)}
          color={approved ? 'success' : 'lines'}
        />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="secondary" size={18} />
      </Row>
      <Text variant="detail" color="secondary">
        {[
          format.ltr(`${toSite.stops[0].time}–${toSite.siteTime}`),
          t('rideHome', { ride: format.duration(line.toHome.rideS) }),
          walk(longestWalkM(line)),
          format.money(wholePounds(line.dayPiastres)),
        ].join(' · ')}
      </Text>
      {isOpen && (
        <StopTimeline
          stops={[
            ...toSite.stops.map((stop, index) => ({
              id: String(index),
              title: format.name(stop.name),
              time: stop.time,
              detail: boarding(stop),
            })),
            { id: 'site', title: plan.siteName, time: toSite.siteTime },
          ]}
        />
      )}
    </Card>
  );
}
