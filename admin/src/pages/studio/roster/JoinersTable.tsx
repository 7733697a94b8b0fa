import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import { plansApi, type Joiner } from '@fleet/contracts';
import { Anchor, Button, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import {
  QueryTable,
  Section,
  showDone,
  StatusPill,
  TwoLines,
  usePaging,
  useShowError,
} from '../../../kit';
import { planMessages } from '../plan/messages';
import { useStartPlan } from '../plan/parts';
import type { StudioSite } from '../SitePage';
import { rosterMessages } from './messages';

export function JoinersTable({ site }: { site: StudioSite }): ReactNode {
  const t = useText(rosterMessages);
  const planText = useText(planMessages);
  const { start, isPending } = useStartPlan(site.id);
  const format = useFormat();
  const paging = usePaging(15);
  const params = { siteId: site.id };
  const joiners = useEndpoint(plansApi.joiners, { params, query: paging.query });
  const seat = useAction(plansApi.seatJoiner, { onError: useShowError() });

  function offers({ id: staffId, name, hasPin, approximate, offers }: Joiner): ReactNode {
    if (!hasPin)
      return (
        <Anchor component={Link} size="sm" to="/roster?tab=addresses">
          {t('noPin')}
        </Anchor>
      );
    if (offers.length === 0)
      return (
        <Text size="sm" c="dimmed">
          {t('noOffer')}
        </Text>
      );
    return (
      <Stack gap="xs">
        {offers.map(({ stopId, stopName, lineName, time, walkM, freeSeats }, index) => (
          <Group key={stopId} justify="space-between" wrap="nowrap">
            <TwoLines
              main={format.name(stopName)}
              detail={
                <>
                  <bdi>{lineName}</bdi> ·{' '}
                  {t('offer', {
                    time,
                    walk: `${approximate ? '≈ ' : ''}${format.distance(walkM)}`,
                    free: freeSeats,
                  })}
                </>
              }
            />
            <Button
              size="xs"
              flex="none"
              variant={index === 0 ? 'filled' : 'default'}
              disabled={seat.isPending}
              onClick={() =>
                seat.mutate(
                  { params, body: { staffId, stopId } },
                  { onSuccess: () => showDone(t('seated', { name })) },
                )
              }
            >
              {t('seatHere')}
            </Button>
          </Group>
        ))}
      </Stack>
    );
  }
  const replan = Boolean(joiners.data?.total) && (
    <Button variant="default" loading={isPending} onClick={() => start({ fewestChanges: true })}>
      {planText('fewestChanges')}
    </Button>
  );
  return (
    <Section flush actions={replan}>
      <QueryTable
        query={joiners}
        paging={paging}
        rowKey={({ id }) => id}
        empty={
          joiners.data?.runningLines
            ? { title: t('allSeated'), hint: t('allSeatedHint') }
            : { title: t('noLines'), hint: t('noLinesHint') }
        }
        columns={[
          {
            title: t('name'),
            cell: ({ name, fromDate }) => (
              <TwoLines
                main={name}
                detail={fromDate && t('starts', { date: format.date(fromDate) })}
              />
            ),
          },
          {
            title: t('needSeat'),
            cell: ({ why }) => <StatusPill tone="warning">{t(`why_${why}`)}</StatusPill>,
          },
          { title: t('bestStops'), cell: offers },
        ]}
      />
    </Section>
  );
}
