import { useAction, useEndpoint, useFormat, useText, words } from '@fleet/client';
import { directions, linesApi, type Direction, type LineDetail } from '@fleet/contracts';
import { Alert, Button, Grid, SegmentedControl, Stack, Switch } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import {
  CodeBox,
  Facts,
  joinDetails,
  Loaded,
  Ltr,
  MapView,
  Page,
  Plate,
  Section,
  useConfirm,
  useShowError,
  useUrlState,
} from '../../kit';
import { BookingRulesCard } from './BookingRulesCard';
import { LineMenu } from './LineMenu';
import { LineNextStep } from './LineNextStep';
import { LineStatusPill } from './LineStatusPill';
import { Members } from './Members';
import { messages } from './messages';
import { Timetable } from './Timetable';

function LineMap({ line, direction }: { line: LineDetail; direction: Direction }): ReactNode {
  const format = useFormat();
  const { stops, path } = line.ways[direction];
  const site = stops.at(direction === 'toSite' ? -1 : 0);
  return (
    <MapView
      city={line.city}
      height={380}
      fitKey={direction}
      routes={path.length > 0 ? [{ id: line.id, path, dashed: line.status === 'proposed' }] : []}
      points={stops.map(({ id, lat, lng, name }) => ({
        id,
        lat,
        lng,
        label: format.name(name),
        kind: id === site?.id ? 'site' : 'stop',
      }))}
    />
  );
}

function JoiningCard({ line, code }: { line: LineDetail; code: string }): ReactNode {
  const t = useText(messages);
  const confirm = useConfirm();
  const renew = useAction(linesApi.renewCode);
  const update = useAction(linesApi.update, { onError: useShowError() });
  const params = { id: line.id };
  const askToRenew = (): void =>
    confirm({
      title: t('renewAsk'),
      body: t('renewBody'),
      confirmLabel: t('renew'),
      onConfirm: () => renew.mutateAsync({ params }),
    });
  return (
    <Section title={t('code')} hint={t('codeHint')}>
      <CodeBox code={code}>
        <Button variant="default" size="xs" onClick={askToRenew}>
          {t('renew')}
        </Button>
      </CodeBox>
      <Switch
        mt="md"
        label={t('requiresApproval')}
        checked={line.requiresApproval || line.kind === 'school'}
        disabled={line.kind === 'school'}
        onChange={(event) =>
          update.mutate({ params, body: { requiresApproval: event.currentTarget.checked } })
        }
      />
    </Section>
  );
}

function Line({ line }: { line: LineDetail }): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const [direction, setDirection] = useUrlState('way', 'toSite', directions);
  const editable = line.isOwner && line.status !== 'archived';
  const { stops } = line.ways[direction];
  const last = stops.at(-1);
  const summary = [
    t(line.kind),
    line.companyName,
    last && word('stops', { count: stops.length }),
    last && format.distance(last.alongM),
    last && format.duration(last.offsetS),
  ];
  const switcher = (
    <SegmentedControl
      size="xs"
      value={direction}
      onChange={setDirection}
      data={directions.map((value) => ({ value, label: word(value) }))}
    />
  );

  return (
    <Page
      title={line.name}
      badge={<LineStatusPill line={line} />}
      subtitle={joinDetails(summary)}
      back={{ to: '/lines', label: t('lines') }}
      actions={
        <>
          <LineNextStep line={line} />
          <LineMenu line={line} />
        </>
      }
    >
      {line.routeFrom && <Alert>{t('routeFrom', { date: format.date(line.routeFrom) })}</Alert>}
      {line.members > line.seats && <Alert color="yellow">{t('overfull')}</Alert>}
      <Grid>
        <Grid.Col span={{ base: 12, lg: 7.6 }}>
          <Stack>
            <LineMap line={line} direction={direction} />
            <Timetable line={line} direction={direction} editable={editable} switcher={switcher} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4.4 }}>
          <Stack>
            <Section title={t('service')}>
              <Facts
                facts={[
                  { label: t('partner'), value: line.partnerName },
                  {
                    label: t('rate'),
                    value: line.ratePiastres === null ? null : format.money(line.ratePiastres),
                  },
                  { label: t('vehicle'), value: line.plate && <Plate>{line.plate}</Plate> },
                  { label: t('driver'), value: line.driverName },
                  {
                    label: t('seats'),
                    value: (
                      <Ltr>
                        {line.members} / {line.seats}
                      </Ltr>
                    ),
                  },
                ]}
              />
            </Section>
            {editable && line.code && <JoiningCard line={line} code={line.code} />}
            {line.kind !== 'school' && <BookingRulesCard line={line} editable={editable} />}
          </Stack>
        </Grid.Col>
      </Grid>
      {line.isOwner && <Members lineId={line.id} editable={editable} />}
    </Page>
  );
}

export function LinePage(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Loaded query={useEndpoint(linesApi.get, { params: { id } })}>
      {(line) => <Line line={line} />}
    </Loaded>
  );
}
