import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import {
  ROSTER_MAX_BYTES,
  Refusal,
  plansApi,
  rosterApi,
  type ImportPreview,
} from '@fleet/contracts';
import { Badge, Button, FileButton, Stack, Tabs, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { IconDownload, IconFileSpreadsheet, IconRoute, IconUpload } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { Loaded, Page, StatCards, useDownload, useShowError, useUrlState } from '../../kit';
import { colors } from '../../theme';
import { AddressReview } from './roster/AddressReview';
import { ImportReview } from './roster/ImportReview';
import { JoinersTable } from './roster/JoinersTable';
import { rosterMessages } from './roster/messages';
import { PeopleTable } from './roster/PeopleTable';
import { SitePage, type StudioSite } from './SitePage';

const tabs = ['people', 'addresses', 'needSeat', 'left'] as const;

export function RosterPage(): ReactNode {
  const t = useText(rosterMessages);
  return (
    <SitePage title={t('title')}>
      {(site, picker) => <Roster site={site} picker={picker} />}
    </SitePage>
  );
}

function Roster({ site, picker }: { site: StudioSite; picker: ReactNode }): ReactNode {
  const t = useText(rosterMessages);
  const format = useFormat();
  const showError = useShowError();
  const { download } = useDownload();
  const params = { siteId: site.id };
  const summary = useEndpoint(rosterApi.summary, { params });
  const joiners = useEndpoint(plansApi.joiners, { params, query: { limit: 1 } });
  const [tab, setTab] = useUrlState('tab', 'people', tabs);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const upload = useAction(rosterApi.upload, {
    onSuccess: setPreview,
    onError: showError,
    refreshes: [],
  });

  async function send(file: File | null): Promise<void> {
    if (!file) return;
    if (file.size > ROSTER_MAX_BYTES)
      return showError(new Refusal({ status: 413, code: 'rosterTooLarge', message: '' }));
    upload.mutate({
      params,
      query: { fileName: file.name },
      file: new Uint8Array(await file.arrayBuffer()),
    });
  }

  if (preview) return <ImportReview uploaded={preview} onClose={() => setPreview(null)} />;
  const hasPeople = Boolean(summary.data?.people);
  const actions = (
    <>
      {picker}
      <Button
        variant="subtle"
        color="gray"
        leftSection={<IconDownload size={16} />}
        onClick={() => download(rosterApi.template, { query: { language: format.language } })}
      >
        {t('template')}
      </Button>
      {hasPeople && (
        <>
          <FileButton
            onChange={(file) => void send(file)}
            accept=".csv,.tsv,.txt,.xlsx"
            inputProps={{ value: '' }}
          >
            {(props) => (
              <Button
                {...props}
                variant="default"
                loading={upload.isPending}
                leftSection={<IconUpload size={16} />}
              >
                {t('importFile')}
              </Button>
            )}
          </FileButton>
          <Button component={Link} to="/plans" leftSection={<IconRoute size={16} />}>
            {t('planLines')}
          </Button>
        </>
      )}
    </>
  );
  return (
    <Page title={t('title')} subtitle={`${site.name} · ${t('subtitle')}`} actions={actions}>
      <Loaded query={summary}>
        {({ people, noPin, approximate, linked, rotation }) => {
          if (people === 0) {
            return (
              <Dropzone
                multiple={false}
                radius="lg"
                py={90}
                loading={upload.isPending}
                onDrop={([file]) => void send(file)}
                inputProps={{ 'aria-label': t('importFile') }}
              >
                <Stack align="center" gap="xs" ta="center">
                  <IconFileSpreadsheet size={52} stroke={1.3} color={colors.accent} />
                  <Text fz={20} fw={700}>
                    {t('drop')}
                  </Text>
                  <Text c="dimmed" maw={460}>
                    {t('dropHint')}
                  </Text>
                </Stack>
              </Dropzone>
            );
          }
          const counts = {
            people: 0,
            left: 0,
            addresses: noPin + approximate,
            needSeat: joiners.data?.total ?? 0,
          };
          return (
            <>
              <StatCards
                stats={[
                  { label: t('people'), value: format.number(people) },
                  {
                    label: t('noPin'),
                    value: format.number(noPin),
                    tone: noPin > 0 ? 'danger' : undefined,
                  },
                  {
                    label: t('approximate'),
                    value: format.number(approximate),
                    tone: approximate > 0 ? 'warning' : undefined,
                  },
                  { label: t('linked'), value: format.number(linked) },
                ]}
              />
              <Tabs value={tab} onChange={(value) => setTab(value as typeof tab)}>
                <Tabs.List>
                  {tabs.map((name) => (
                    <Tabs.Tab
                      key={name}
                      value={name}
                      rightSection={
                        counts[name] > 0 && (
                          <Badge size="sm" color="yellow">
                            {counts[name]}
                          </Badge>
                        )
                      }
                    >
                      {t(name)}
                    </Tabs.Tab>
                  ))}
                </Tabs.List>
                <Tabs.Panel value={tab} pt="md">
                  {tab === 'addresses' && <AddressReview site={site} />}
                  {tab === 'needSeat' && <JoinersTable site={site} />}
                  {(tab === 'people' || tab === 'left') && (
                    <PeopleTable site={site} rotation={rotation} hasLeft={tab === 'left'} />
                  )}
                </Tabs.Panel>
              </Tabs>
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
