import { isSearching, useFormat, usePlan, useText } from '@fleet/client';
import {
  chainBuses,
  listSittings,
  type Direction,
  type PlanDetail,
  type PlanSummary,
} from '@fleet/contracts';
import { Alert, Button, Grid, Group, Select, Stack } from '@mantine/core';
import { IconSearch } from '@tabler/icons-react';
import { useMemo, useState, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { Loaded, Page, StatusPill, useUrlState } from '../../kit';
import { AffectedTable } from './plan/AffectedTable';
import { DirectionSwitch, PlanStatePill, useLimitsText, useStartPlan } from './plan/parts';
import { LinePanel } from './plan/LinePanel';
import { LinesTable } from './plan/LinesTable';
import { planMessages } from './plan/messages';
import { MoveDialog, type Move } from './plan/MoveDialog';
import { NotPlacedTable } from './plan/NotPlacedTable';
import { PlanActions } from './plan/PlanActions';
import { PlanMap } from './plan/PlanMap';
import { PlanStats } from './plan/PlanStats';
import { SearchProgress } from './plan/SearchProgress';
import { usePlanEdits } from './plan/usePlanEdits';
import { shiftChoices } from './roster/dialogs';

const MAP_HEIGHT = 520;

export function PlanPage(): ReactNode {
  const { id = '' } = useParams();
  const { detail, progress } = usePlan(id);
  return (
    <Loaded query={detail}>
      {(plan) => <Plan key={id} plan={plan} progress={progress ?? plan} />}
    </Loaded>
  );
}

function Plan({ plan, progress }: { plan: PlanDetail; progress: PlanSummary }): ReactNode {
  const t = useText(planMessages);
  const format = useFormat();
  const limitsText = useLimitsText();
  const edits = usePlanEdits(plan);
  const { start, isPending } = useStartPlan(plan.siteId);
  const [lineText, setLineText] = useUrlState('line', '');
  const [shiftId, setShiftId] = useUrlState('shift', '');
  const [direction, setDirection] = useState<Direction>('toSite');
  const [ticked, setTicked] = useState<number[]>([]);
  const [move, setMove] = useState<Move | null>(null);
  const shown = useMemo(
    () => plan.lines.filter((line) => !shiftId || line.shiftId === shiftId),
    [plan.lines, shiftId],
  );
  const chains = useMemo(() => chainBuses(plan.lines, plan.shifts), [plan.lines, plan.shifts]);
  const riderChoices = useMemo(() => {
    const names = new Map(plan.people.map(({ id, name }) => [id, name]));
    return listSittings(shown).map(({ personId, lineName }) => ({
      value: `${lineName} ${personId}`,
      label: `${names.get(personId)} · ${lineName}`,
    }));
  }, [plan.people, shown]);
  const line = shown.find(({ number }) => String(number) === lineText);
  const select = (number: number | null): void => setLineText(number ? String(number) : null);
  // Approved lines may have gained people since, so they are read as they run now.
  const isRunning = plan.lines.every(({ approved }) => approved);
  const hasDrifted = Object.values(plan.drift).some(Boolean) && plan.state === 'ready';

  return (
    <Page
      title={t('plan', { number: plan.number })}
      back={{ to: '/plans', label: t('plans') }}
      subtitle={[
        plan.siteName,
        limitsText(plan),
        plan.forDate && t('startsFrom', { date: format.date(plan.forDate) }),
      ]
        .filter(Boolean)
        .join(' · ')}
      badge={
        <>
          <PlanStatePill plan={plan} />
          {plan.estimated && <StatusPill tone="warning">{t('estimated')}</StatusPill>}
        </>
      }
      actions={plan.state === 'ready' && <PlanActions plan={plan} edits={edits} ticked={ticked} />}
    >
      {plan.state === 'failed' && <Alert color="red">{t('failedHint')}</Alert>}
      {hasDrifted && (
        <Alert color="yellow">
          <Group justify="space-between">
            {t('drift', plan.drift)}
            <Button
              size="xs"
              loading={isPending}
              onClick={() =>
                start({ fromPlanId: isRunning ? undefined : plan.id, fewestChanges: true })
              }
            >
              {t('update')}
            </Button>
          </Group>
        </Alert>
      )}
      {isSearching(plan) && <SearchProgress plan={progress} />}
      {plan.figures && (
        <>
          {!isSearching(plan) && <PlanStats figures={plan.figures} clustering={plan.clustering} />}
          <Stack gap="xs" id="plan-map" style={{ scrollMarginTop: 16 }}>
            <Group gap="xs">
              <DirectionSwitch value={direction} onChange={setDirection} />
              {plan.shifts.length > 1 && (
                <Select
                  w={170}
                  clearable
                  aria-label={t('shift')}
                  placeholder={t('allShifts')}
                  data={shiftChoices(plan)}
                  value={shiftId || null}
                  onChange={setShiftId}
                />
              )}
              <Select
                searchable
                w={260}
                limit={8}
                value={null}
                aria-label={t('findPerson')}
                placeholder={t('findPerson')}
                leftSection={<IconSearch size={16} />}
                data={riderChoices}
                onChange={(value) => select(Number.parseInt(value ?? '', 10))}
              />
            </Group>
            <Grid>
              <Grid.Col span={{ base: 12, md: line ? 7 : 12 }}>
                <PlanMap
                  plan={plan}
                  lines={shown}
                  direction={direction}
                  height={MAP_HEIGHT}
                  selected={line}
                  onSelect={select}
                  onStopMove={
                    line && edits.allows(line) && direction === 'toSite'
                      ? (stop, to) => edits.apply({ kind: 'moveStop', line: line.number, stop, to })
                      : undefined
                  }
                />
              </Grid.Col>
              {line && (
                <Grid.Col span={{ base: 12, md: 5 }}>
                  <LinePanel
                    plan={plan}
                    line={line}
                    direction={direction}
                    chains={chains}
                    edits={edits}
                    height={MAP_HEIGHT}
                    onMove={setMove}
                    onClose={() => select(null)}
                  />
                </Grid.Col>
              )}
            </Grid>
          </Stack>
          {plan.unplaced.length > 0 && <NotPlacedTable plan={plan} onMove={setMove} />}
          {plan.before.length > 0 && plan.lines.some(({ approved }) => !approved) && (
            <AffectedTable plan={plan} />
          )}
          <LinesTable
            plan={plan}
            lines={shown}
            chains={chains}
            selected={line}
            ticked={ticked}
            onTick={setTicked}
            onSelect={(number) => {
              select(number);
              document.getElementById('plan-map')?.scrollIntoView({ behavior: 'smooth' });
            }}
          />
        </>
      )}
      {move && <MoveDialog plan={plan} move={move} edits={edits} onClose={() => setMove(null)} />}
    </Page>
  );
}
