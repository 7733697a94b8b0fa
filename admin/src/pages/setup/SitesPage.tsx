import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import {
  companyApi,
  endsNextDay,
  sitesApi,
  type CityName,
  type ShiftView,
  type SiteView,
} from '@fleet/contracts';
import { Grid, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconClock, IconMapPin } from '@tabler/icons-react';
import { useMemo, useState, type ReactNode } from 'react';
import {
  AddButton,
  DataTable,
  EmptyState,
  kitMessages,
  Loaded,
  MapView,
  Page,
  RowMenu,
  Section,
  TwoLines,
  useAddDialog,
  useConfirm,
  type MapDot,
} from '../../kit';
import { messages } from './company-messages';
import { ShiftDialog, SiteDialog } from './site-dialogs';

function SiteCard({ city, site }: { city: CityName; site: SiteView }): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const format = useFormat();
  const confirm = useConfirm();
  const removeSite = useAction(sitesApi.remove);
  const removeShift = useAction(sitesApi.removeShift);
  const [editing, siteDialog] = useDisclosure();
  const [shiftDialog, setShiftDialog] = useState<{ shift?: ShiftView } | null>(null);
  const askToRemove = (
    { id, name }: SiteView | ShiftView,
    remove: typeof removeSite.mutateAsync,
  ): void =>
    confirm({
      title: t('removeAsk', { name }),
      body: t('removeBody'),
      confirmLabel: kit('remove'),
      danger: true,
      onConfirm: () => remove({ params: { id } }),
    });

  return (
    <Section
      flush
      title={site.name}
      hint={site.address !== site.name && site.address}
      actions={
        <>
          <AddButton quiet onClick={() => setShiftDialog({})}>
            {t('addShift')}
          </AddButton>
          <RowMenu
            name={site.name}
            actions={[
              { label: t('editSite'), onClick: siteDialog.open },
              {
                label: t('removeSite'),
                danger: true,
                onClick: () => askToRemove(site, removeSite.mutateAsync),
              },
            ]}
          />
        </>
      }
    >
      <DataTable
        rows={site.shifts}
        rowKey={({ id }) => id}
        empty={{ icon: IconClock, title: t('noShifts'), hint: t('noShiftsHint') }}
        columns={[
          { title: t('shift'), cell: ({ name }) => <TwoLines main={name} /> },
          { title: t('starts'), cell: ({ startTime }) => startTime },
          {
            title: t('ends'),
            cell: (shift) => `${shift.endTime}${endsNextDay(shift) ? ` (${t('nextDay')})` : ''}`,
          },
          { title: t('days'), cell: ({ days }) => format.weekdays(days) },
          {
            title: '',
            width: 60,
            cell: (shift) => (
              <RowMenu
                name={shift.name}
                actions={[
                  { label: kit('edit'), onClick: () => setShiftDialog({ shift }) },
                  {
                    label: kit('remove'),
                    danger: true,
                    onClick: () => askToRemove(shift, removeShift.mutateAsync),
                  },
                ]}
              />
            ),
          },
        ]}
      />
      {editing && <SiteDialog city={city} site={site} onClose={siteDialog.close} />}
      {shiftDialog && (
        <ShiftDialog
          siteId={site.id}
          shift={shiftDialog.shift}
          onClose={() => setShiftDialog(null)}
        />
      )}
    </Section>
  );
}

function Sites({ city, sites }: { city: CityName; sites: SiteView[] }): ReactNode {
  const t = useText(messages);
  const points = useMemo(
    () =>
      sites.map(({ id, lat, lng, name }): MapDot => ({
        id,
        lat,
        lng,
        kind: 'site',
        label: name,
      })),
    [sites],
  );
  if (sites.length === 0)
    return (
      <Section>
        <EmptyState icon={IconMapPin} title={t('noSites')} hint={t('noSitesHint')} />
      </Section>
    );
  return (
    <Grid>
      <Grid.Col span={{ base: 12, lg: 7.5 }}>
        <Stack>
          {sites.map((site) => (
            <SiteCard key={site.id} city={city} site={site} />
          ))}
        </Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, lg: 4.5 }}>
        <MapView
          city={city}
          closest="district"
          points={points}
          fitKey={points.map(({ lat }) => lat).join()}
        />
      </Grid.Col>
    </Grid>
  );
}

export function SitesPage(): ReactNode {
  const t = useText(messages);
  const company = useEndpoint(companyApi.get);
  const sites = useEndpoint(sitesApi.list);
  const [adding, dialog] = useAddDialog();
  return (
    <Page
      title={t('sites')}
      subtitle={t('sitesHint')}
      actions={<AddButton onClick={dialog.open}>{t('addSite')}</AddButton>}
    >
      <Loaded query={company}>
        {({ city }) => (
          <>
            <Loaded query={sites}>{(list) => <Sites city={city} sites={list} />}</Loaded>
            {adding && <SiteDialog city={city} onClose={dialog.close} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
