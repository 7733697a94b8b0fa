import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import { plansApi, type Joiner } from '@fleet/contracts';
import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  QueryTable,
  Section,
  showDone,
  StatusPill,
  TwoLines,
  usePaging,
  useShowError,
} from '../../../kit';
import type { StudioSite } from '../SitePage';
import { rosterMessages } from './messages';

export function JoinersTable({ site }: { site: StudioSite }): ReactNode {
  const t = useText(rosterMessages);
  const format = useFormat();
  const paging = usePaging(15);
  const params = { siteId: site.id };
  const joiners = useEndpoint(plansApi.joiners, { params, query: paging.query });
  const seat = useAction(plansApi.seatJoiner, { onError: useShowError() });

  function offers({ id: staffId, name, hasPin, approximate, offers }: Joiner): ReactNode {
    if (offers.length === 0)
      return (
        <Text size="sm" c="dimmed">
          {t(hasPin ? 'noOffer' : 'noPin')}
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
  return (
    <Section flush>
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
