import { useEndpoint, useFormat, useText, words } from '@fleet/client';
import {
  directions,
  firstName,
  plansApi,
  riderIdsOf,
  seatDifferences,
  type Direction,
  type PlanDetail,
  type PlannedLine,
} from '@fleet/contracts';
import { Button, Checkbox, SegmentedControl } from '@mantine/core';
import { IconPrinter } from '@tabler/icons-react';
import { useMemo, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useParams } from 'react-router';
import { EmptyState, Loaded, Page, useUrlState } from '../../kit';
import { planMessages } from './plan/messages';
import './print.css';

const kinds = ['sheets', 'slips'] as const;

interface PaperProps {
  plan: PlanDetail;
  line: PlannedLine;
  people: Map<string, PlanDetail['people'][number]>;
}

export function PrintPage(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Loaded query={useEndpoint(plansApi.get, { params: { id } })}>
      {(plan) => <Papers plan={plan} />}
    </Loaded>
  );
}

/** Those whose old slip still holds, to the minute. */
function listUnaffected({ before, lines }: PlanDetail): string[] {
  const affected = new Set(seatDifferences(before, lines, 1).map((each) => each.before.personId));
  return before.map(({ personId }) => personId).filter((id) => !affected.has(id));
}

/** An approved line goes by the name that its driver and riders see in the app. */
function LineName({ plan, line: { number } }: Omit<PaperProps, 'people'>): ReactNode {
  const t = useText(planMessages);
  return <bdi>{plan.approvals[number]?.name ?? t('line', { number })}</bdi>;
}

function Papers({ plan }: { plan: PlanDetail }): ReactNode {
  const t = useText(planMessages);
  const [kind, setKind] = useUrlState('kind', 'sheets', kinds);
  const people = useMemo(() => new Map(plan.people.map((person) => [person.id, person])), [plan]);
  const approved = plan.lines.filter((line) => line.approved);
  const [onlyChanged, setOnlyChanged] = useState(true);
  const needNone = new Set([...plan.withAccount, ...(onlyChanged ? listUnaffected(plan) : [])]);
  const papers = (approved.length > 0 ? approved : plan.lines).flatMap((line) =>
    kind === 'sheets' ? (
      <DriverSheet key={line.number} {...{ plan, line, people }} />
    ) : (
      riderIdsOf(line)
        .filter((id) => !needNone.has(id))
        .map((id) => <Slip key={id} {...{ plan, line, people, id }} />)
    ),
  );
  const actions = (
    <>
      {kind === 'slips' && plan.before.length > 0 && (
        <Checkbox
          label={t('onlyChanged')}
          checked={onlyChanged}
          onChange={() => setOnlyChanged(!onlyChanged)}
        />
      )}
      <SegmentedControl
        value={kind}
        onChange={(value) => setKind(value as typeof kind)}
        data={kinds.map((value) => ({ value, label: t(value) }))}
      />
      <Button leftSection={<IconPrinter size={16} />} onClick={() => window.print()}>
        {t('print')}
      </Button>
    </>
  );
  return (
    <Page
      title={t('print')}
      back={{ to: `/plans/${plan.id}`, label: t('plan', { number: plan.number }) }}
      actions={actions}
    >
      {papers.length === 0 ? (
        <EmptyState title={t(kind === 'slips' ? 'noSlips' : 'noLines')} />
      ) : (
        <div className={`papers ${kind}`}>{papers}</div>
      )}
      {createPortal(<div className={`papers for-printer ${kind}`}>{papers}</div>, document.body)}
    </Page>
  );
}

function LineFacts({ plan, line }: Omit<PaperProps, 'people'>): ReactNode {
  const t = useText(planMessages);
  const format = useFormat();
  const approval = plan.approvals[line.number];
  const days = plan.shifts.find(({ id }) => id === line.shiftId)?.days ?? [];
  const starts = approval ? t('startsFrom', { date: format.date(approval.startsOn) }) : t('draft');
  return (
    <p>
      <bdi>{plan.siteName}</bdi> · {format.weekdays(days)} · {starts}
    </p>
  );
}

/** Drivers see first names only, on paper as in the app. */
function DriverSheet({ plan, line, people }: PaperProps): ReactNode {
  const t = useText(planMessages);
  const word = useText(words);
  const format = useFormat();
  function way(direction: Direction): ReactNode {
    const { stops, siteTime } = line[direction];
    const rows = stops.map(({ time, name, riders }) => [
      time,
      format.name(name),
      riders.map(({ id }) => firstName(people.get(id)?.name ?? '')).join(' · '),
    ]);
    const site = [siteTime, plan.siteName, ''];
    return (
      <table key={direction}>
        <caption>{word(direction)}</caption>
        <thead>
          <tr>
            <th>{t('time')}</th>
            <th>{t('stop')}</th>
            <th>{t('riders')}</th>
          </tr>
        </thead>
        <tbody>
          {(direction === 'toSite' ? [...rows, site] : [site, ...rows]).map((cells, row) => (
            <tr key={row}>
              {cells.map((cell, column) => (
                <td key={column}>
                  <bdi>{cell}</bdi>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    );
  }
  return (
    <article>
      <h2>
        <LineName plan={plan} line={line} /> · <bdi>{line.vehicleType}</bdi> ·{' '}
        {word('riders', { count: line.riderCount })}
      </h2>
      <LineFacts plan={plan} line={line} />
      {directions.map(way)}
    </article>
  );
}

function Slip({ plan, line, people, id }: PaperProps & { id: string }): ReactNode {
  const word = useText(words);
  const format = useFormat();
  function way(direction: Direction): ReactNode {
    const stop = line[direction].stops.find(({ riders }) =>
      riders.some((rider) => rider.id === id),
    );
    const time = direction === 'toSite' ? stop?.time : line.toHome.siteTime;
    return (
      stop && (
        <p key={direction}>
          <b>
            {word(direction)} {time}
          </b>{' '}
          · <bdi>{format.name(stop.name)}</bdi>
        </p>
      )
    );
  }
  return (
    <article>
      <h3>
        <bdi>{people.get(id)?.name}</bdi> · <LineName plan={plan} line={line} />
      </h3>
      {directions.map(way)}
      <LineFacts plan={plan} line={line} />
    </article>
  );
}
