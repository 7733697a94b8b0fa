import { useFormat, useText, words } from '@fleet/client';
import {
  longestRideS,
  longestWalkM,
  monthPiastres,
  type BusChain,
  type PlanDetail,
  type PlannedLine,
  wholePounds,
} from '@fleet/contracts';
import { Checkbox, ColorSwatch, Group, Progress, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { DataTable, Ltr, Section, StatusPill, TwoLines, usePaging } from '../../../kit';
import { isUnderFilled, LineFlags } from './LineFlags';
import { planMessages } from './messages';
import { colorOf } from './parts';

interface Props {
  plan: PlanDetail;
  lines: PlannedLine[];
  chains: BusChain[];
  selected?: PlannedLine;
  ticked: number[];
  onTick: (numbers: number[]) => void;
  onSelect: (number: number) => void;
}

export function LinesTable({
  plan,
  lines,
  chains,
  selected,
  ticked,
  onTick,
  onSelect,
}: Props): ReactNode {
  const t = useText(planMessages);
  const word = useText(words);
  const format = useFormat();
  const paging = usePaging();
  const money = (piastres: number): ReactNode => (
    <span style={{ whiteSpace: 'nowrap' }}>{format.money(wholePounds(piastres))}</span>
  );

  function title(line: PlannedLine): ReactNode {
    const { number, toSite, approved } = line;
    return (
      <Group gap="sm" wrap="nowrap">
        <Checkbox
          aria-label={t('choose', { number })}
          disabled={approved || plan.state !== 'ready'}
          checked={approved || ticked.includes(number)}
          onChange={({ currentTarget }) =>
            onTick(
              currentTarget.checked
                ? [...ticked, number]
                : ticked.filter((other) => other !== number),
            )
          }
        />
        <ColorSwatch color={colorOf(line)} size={12} flex="none" />
        <UnstyledButton ta="start" onClick={() => onSelect(number)}>
          <TwoLines
            main={t('line', { number })}
            detail={
              <span style={{ whiteSpace: 'nowrap' }}>
                {word('stops', { count: toSite.stops.length })}
              </span>
            }
          />
        </UnstyledButton>
      </Group>
    );
  }
  return (
    <Section
      flush
      title={t('proposedLines')}
      hint={chains.length > 0 && t('chains', { count: chains.length })}
    >
      <DataTable
        rows={lines}
        paging={paging}
        rowKey={({ number }) => String(number)}
        selectedKey={String(selected?.number)}
        onRowClick={({ number }) => onSelect(number)}
        empty={{ title: t('noLines') }}
        columns={[
          { title: t('lineColumn'), cell: title },
          {
            title: t('times'),
            cell: ({ toSite, shiftId }) => (
              <TwoLines
                main={<Ltr>{`${toSite.stops[0].time} – ${toSite.siteTime}`}</Ltr>}
                detail={<bdi>{plan.shifts.find(({ id }) => id === shiftId)?.name}</bdi>}
              />
            ),
          },
          {
            title: t('fill'),
            width: 150,
            cell: (line) => (
              <>
                <Group justify="space-between" gap="xs" wrap="nowrap">
                  <bdi>{line.vehicleType}</bdi>
                  <Ltr>{`${line.riderCount}/${line.seats}`}</Ltr>
                </Group>
                <Progress
                  size="sm"
                  mt={4}
                  aria-label={t('fill')}
                  value={(100 * line.riderCount) / line.seats}
                  color={
                    line.riderCount > line.seats
                      ? 'red.5'
                      : isUnderFilled(line)
                        ? 'yellow.5'
                        : 'green.5'
                  }
                />
              </>
            ),
          },
          {
            title: t('longestRide'),
            cell: (line) => (
              <TwoLines
                main={`${format.duration(longestRideS(line))} · ${word(line.toHome.rideS > line.toSite.rideS ? 'toHome' : 'toSite')}`}
                detail={t('walkHint', { walk: format.distance(longestWalkM(line)) })}
              />
            ),
          },
          {
            title: t('costDay'),
            align: 'end',
            cell: (line) => (
              <TwoLines
                main={money(line.dayPiastres)}
                detail={t('aMonth', {
                  cost: format.money(wholePounds(monthPiastres(line, plan.shifts))),
                })}
              />
            ),
          },
          {
            title: t('costRider'),
            align: 'end',
            cell: (line) => money(line.dayPiastres / line.riderCount),
          },
          {
            title: t('notes'),
            cell: (line) => {
              const chain = chains.find(({ inLine }) => inLine === line.number);
              return (
                <LineFlags plan={plan} line={line}>
                  {chain && (
                    <StatusPill tone="info">{t('chain', { line: chain.homeLine })}</StatusPill>
                  )}
                </LineFlags>
              );
            },
          },
        ]}
      />
    </Section>
  );
}
