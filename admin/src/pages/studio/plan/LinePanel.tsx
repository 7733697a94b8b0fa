import { useFormat, useText, words } from '@fleet/client';
import { wholePounds } from '@fleet/contracts';
import type { BusChain, Direction, PlanDetail, PlannedLine, PlannedStop } from '@fleet/contracts';
import {
  Button,
  Card,
  CloseButton,
  ColorSwatch,
  Group,
  ScrollArea,
  Select,
  Stack,
  Text,
  Timeline,
  Title,
} from '@mantine/core';
import { IconLock, IconLockOpen } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { RowMenu, TwoLines } from '../../../kit';
import { toneColors } from '../../../theme';
import { isUnderFilled, LineFlags } from './LineFlags';
import { planMessages } from './messages';
import type { Move } from './MoveDialog';
import { colorOf } from './parts';
import type { PlanEdits } from './usePlanEdits';

interface Props {
  plan: PlanDetail;
  line: PlannedLine;
  direction: Direction;
  chains: BusChain[];
  edits: PlanEdits;
  height: number;
  onMove: (move: Move) => void;
  onClose: () => void;
}

export function LinePanel({
  plan,
  line,
  direction,
  chains,
  edits,
  height,
  onMove,
  onClose,
}: Props): ReactNode {
  const t = useText(planMessages);
  const word = useText(words);
  const format = useFormat();
  const { number, shiftId, locked } = line;
  const run = line[direction];
  const isEditable = edits.allows(line);
  const movesStops = isEditable && direction === 'toSite';
  const people = new Map(plan.people.map((person) => [person.id, person]));
  const chain = chains.find(({ inLine }) => inLine === number);

  function rider({ id, walkM }: PlannedStop['riders'][number], at: PlannedStop): ReactNode {
    const { name = '', home, approximate } = people.get(id) ?? {};
    const move: Move = {
      name,
      shiftId,
      fromLine: number,
      at: home ?? at,
      edit: { kind: 'movePerson', personId: id },
    };
    return (
      <Group key={id} gap="xs" wrap="nowrap" mih={28}>
        <Text size="sm" flex={1}>
          <bdi>{name}</bdi>
        </Text>
        <Text
          size="xs"
          c={
            walkM > plan.maxWalkM ? toneColors.danger : approximate ? toneColors.warning : 'dimmed'
          }
        >
          {approximate && `${t('approximate')} · `}
          {format.distance(walkM)}
        </Text>
        <RowMenu
          name={name}
          actions={[
            isEditable && { label: t('moveTo'), onClick: () => onMove(move) },
            isEditable && {
              label: t('takeOff'),
              danger: true,
              onClick: () => edits.apply({ kind: 'takeOff', personId: id }),
            },
          ]}
        />
      </Group>
    );
  }
  const siteItem = (
    <Timeline.Item key="site" bullet={<span />}>
      <TwoLines main={plan.siteName} detail={run.siteTime} />
    </Timeline.Item>
  );
  const stopItems = run.stops.map((stop, index) => {
    const name = format.name(stop.name);
    const move: Move = {
      name,
      shiftId,
      fromLine: number,
      at: stop,
      edit: { kind: 'giveStop', line: number, stop: index },
    };
    return (
      <Timeline.Item
        key={index}
        bullet={
          <Text fz={11} fw={700}>
            {index + 1}
          </Text>
        }
      >
        <Group justify="space-between" wrap="nowrap" align="flex-start">
          <TwoLines
            main={name}
            detail={`${stop.time} · ${word('riders', { count: stop.riders.length })}`}
          />
          <RowMenu
            name={name}
            actions={[movesStops && { label: t('moveTo'), onClick: () => onMove(move) }]}
          />
        </Group>
        {stop.riders.map((each) => rider(each, stop))}
      </Timeline.Item>
    );
  });
  return (
    <Card component="section" aria-label={t('line', { number })} h={height} padding={0}>
      <Stack gap="xs" p="md" pb="xs">
        <Group gap="xs" wrap="nowrap">
          <ColorSwatch color={colorOf(line)} size={14} />
          <Title order={2} flex={1}>
            {t('line', { number })}
          </Title>
          <Text size="sm" c="dimmed">
            {[
              format.distance(run.distanceM),
              format.duration(run.rideS),
              format.money(wholePounds(line.dayPiastres)),
            ].join(' · ')}
          </Text>
          <CloseButton aria-label={word('close')} onClick={onClose} />
        </Group>
        <Group gap="xs" wrap="nowrap">
          <Select
            flex={1}
            aria-label={t('vehicle')}
            allowDeselect={false}
            disabled={!isEditable || edits.isPending}
            value={line.vehicleType}
            data={plan.settings.vehicleTypes.map(({ name, seats }) => ({
              value: name,
              label: `\u2068${name}\u2069 · ${word('seats', { count: seats })}`,
            }))}
            onChange={(vehicleType) =>
              vehicleType && edits.apply({ kind: 'setVehicle', line: number, vehicleType })
            }
          />
          {line.approved ? (
            <Button component={Link} to={`/lines/${line.lineId}`} variant="default">
              {t('openLine')}
            </Button>
          ) : (
            <Button
              variant="default"
              disabled={plan.state !== 'ready' || edits.isPending}
              leftSection={locked ? <IconLockOpen size={16} /> : <IconLock size={16} />}
              onClick={() => edits.apply({ kind: locked ? 'unlock' : 'lock', line: number })}
            >
              {t(locked ? 'unlock' : 'lock')}
            </Button>
          )}
        </Group>
        <LineFlags plan={plan} line={line} />
        <Text size="xs" c="dimmed">
          {[
            isUnderFilled(line) && plan.state === 'ready' && t(line.lowFill ?? 'couldMerge'),
            chain &&
              t('chainHint', { wait: format.duration(chain.waitMin * 60), line: chain.homeLine }),
            movesStops && t('dragHint'),
          ]
            .filter(Boolean)
            .join(' ')}
        </Text>
      </Stack>
      <ScrollArea flex={1} type="auto">
        <Timeline
          bulletSize={24}
          lineWidth={2}
          m="md"
          mt="xs"
          styles={{ item: { marginTop: 0, paddingBottom: 12 } }}
        >
          {direction === 'toSite' ? [...stopItems, siteItem] : [siteItem, ...stopItems]}
        </Timeline>
      </ScrollArea>
    </Card>
  );
}
