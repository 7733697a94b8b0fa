import { useAction, useEndpoint, useFormat, useMe, useText, words } from '@fleet/client';
import {
  cairoDate,
  calendarApi,
  cityLabels,
  directions,
  type CalendarEntry,
} from '@fleet/contracts';
import { Button, Grid, Group, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  AddButton,
  kitMessages,
  Loaded,
  MonthSwitch,
  Page,
  RowMenu,
  Section,
  StatusPill,
  TwoLines,
  useConfirm,
  useUrlMonth,
} from '../../kit';
import { CalendarEntryDialog, type EntryDraft } from './CalendarEntryDialog';
import { calendarMessages } from './calendar-messages';
import { kindTones, MonthGrid } from './MonthGrid';

function EntryRow({ entry }: { entry: CalendarEntry }): ReactNode {
  const t = useText(calendarMessages);
  const kit = useText(kitMessages);
  const word = useText(words);
  const format = useFormat();
  const confirm = useConfirm();
  const remove = useAction(calendarApi.remove);
  const { id, name, kind, city, fromDate, toDate } = entry;
  const shifts = directions.map((direction) => {
    const minutes = entry[`${direction}ShiftMin`];
    return (
      minutes !== 0 &&
      t(minutes > 0 ? 'later' : 'earlier', {
        direction: word(direction),
        time: format.duration(Math.abs(minutes) * 60),
      })
    );
  });
  const dates = [...new Set([fromDate, toDate])].map(format.date).join(' – ');
  const detail = [dates, city && t('wholeCity', { city: format.name(cityLabels[city]) }), ...shifts]
    .filter(Boolean)
    .join(' · ');
  const askToRemove = (): void =>
    confirm({
      title: t('removeAsk', { name }),
      body: t('removeBody'),
      confirmLabel: kit('remove'),
      danger: true,
      onConfirm: () => remove.mutateAsync({ params: { id } }),
    });
  return (
    <Group justify="space-between" wrap="nowrap" gap="xs">
      <TwoLines
        main={
          <>
            {name} <StatusPill tone={kindTones[kind]}>{t(kind)}</StatusPill>
          </>
        }
        detail={detail}
      />
      <RowMenu
        name={name}
        actions={[entry.editable && { label: kit('remove'), danger: true, onClick: askToRemove }]}
      />
    </Group>
  );
}

function Suggestions({
  entries,
  onPick,
}: {
  entries: CalendarEntry[];
  onPick: (draft: EntryDraft) => void;
}): ReactNode {
  const t = useText(calendarMessages);
  const format = useFormat();
  const isHoliday = (date: string): boolean =>
    entries.some(
      ({ kind, fromDate, toDate }) => kind === 'holiday' && fromDate <= date && date <= toDate,
    );
  return (
    <Section title={t('suggestions')} hint={t('suggestionsHint')}>
      <Loaded query={useEndpoint(calendarApi.suggest)}>
        {(holidays) => (
          <Stack gap="xs">
            {holidays
              .filter(({ date }) => !isHoliday(date))
              .slice(0, 5)
              .map(({ date, name }) => (
                <Group key={date + name.en} justify="space-between" wrap="nowrap">
                  <TwoLines main={format.name(name)} detail={format.date(date)} />
                  <Button
                    size="xs"
                    variant="default"
                    flex="none"
                    onClick={() => onPick({ date, name: format.name(name) })}
                  >
                    {t('addShort')}
                  </Button>
                </Group>
              ))}
          </Stack>
        )}
      </Loaded>
    </Section>
  );
}

export function CalendarPage(): ReactNode {
  const t = useText(calendarMessages);
  const mayEdit = useMe().roles.some((role) => role === 'companyAdmin' || role === 'operator');
  const today = cairoDate(new Date());
  const [month, setMonth] = useUrlMonth();
  const [draft, setDraft] = useState<EntryDraft | null>(null);
  return (
    <Page
      title={t('calendar')}
      subtitle={t('calendarHint')}
      actions={
        mayEdit && <AddButton onClick={() => setDraft({ date: today })}>{t('add')}</AddButton>
      }
    >
      <Loaded query={useEndpoint(calendarApi.list)}>
        {(entries) => {
          const coming = entries.filter(({ toDate }) => toDate >= today);
          return (
            <Grid>
              <Grid.Col span={{ base: 12, lg: 7.8 }}>
                <Section actions={<MonthSwitch month={month} onChange={setMonth} />}>
                  <MonthGrid
                    month={month}
                    entries={entries}
                    onPick={mayEdit ? (date) => setDraft({ date }) : undefined}
                  />
                </Section>
              </Grid.Col>
              <Grid.Col span={{ base: 12, lg: 4.2 }}>
                <Stack>
                  <Section title={t('coming')}>
                    {coming.length === 0 && (
                      <Text size="sm" c="dimmed">
                        {t('nothing')}
                      </Text>
                    )}
                    <Stack gap="sm">
                      {coming.map((entry) => (
                        <EntryRow key={entry.id} entry={entry} />
                      ))}
                    </Stack>
                  </Section>
                  {mayEdit && <Suggestions entries={entries} onPick={setDraft} />}
                </Stack>
              </Grid.Col>
            </Grid>
          );
        }}
      </Loaded>
      {draft && <CalendarEntryDialog draft={draft} onClose={() => setDraft(null)} />}
    </Page>
  );
}
