import { useAction, useFormat, useText, words } from '@fleet/client';
import { cairoDate, rosterApi, type ImportChoicesDto, type ImportPreview } from '@fleet/contracts';
import { Alert, Button, Select } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  DataTable,
  DateFilter,
  Page,
  Section,
  showDone,
  StatCards,
  TwoLines,
  usePaging,
  useShowError,
} from '../../../kit';
import { importMessages } from './import-messages';
import { ImportColumns, ImportShifts } from './ImportLayout';
import { ImportLists } from './ImportLists';

const NEW = 'new';

export function ImportReview({
  uploaded,
  onClose,
}: {
  uploaded: ImportPreview;
  onClose: () => void;
}): ReactNode {
  const t = useText(importMessages);
  const word = useText(words);
  const format = useFormat();
  const onError = useShowError();
  const paging = usePaging(10, 'unsure');
  const params = { id: uploaded.id };
  const [preview, setPreview] = useState(uploaded);
  const [choices, setChoices] = useState<ImportChoicesDto>({});
  const [removeIds, setRemoveIds] = useState<string[]>([]);
  const today = cairoDate(new Date());
  const [fromDate, setFromDate] = useState(today);
  const again = useAction(rosterApi.preview, { onError, refreshes: [] });
  const commit = useAction(rosterApi.commit, {
    onError,
    onSuccess: (result) => {
      showDone(t('saved', { ...result }));
      onClose();
    },
  });
  function choose(change: ImportChoicesDto): void {
    const body = { ...choices, ...change };
    setChoices(body);
    again.mutate({ params, body }, { onSuccess: setPreview });
  }
  const answer = (row: number, value: string | null): void =>
    choose({
      answers: [...(choices.answers ?? []), { row, staffId: value === NEW ? null : value }],
    });

  const { added, changed, unchangedCount, missing, duplicates, problems, unsure, unmapped } =
    preview;
  const isLiving = changed.length + unchangedCount + missing.length > 0;
  const actions = (
    <>
      {isLiving && (
        <DateFilter
          label={t('fromDate')}
          mt={-24}
          min={today}
          value={fromDate}
          onChange={setFromDate}
        />
      )}
      <Button variant="default" onClick={onClose}>
        {word('cancel')}
      </Button>
      <Button
        loading={commit.isPending || again.isPending}
        disabled={unmapped.length + unsure.length > 0}
        onClick={() => commit.mutate({ params, body: { ...choices, removeIds, fromDate } })}
      >
        {t('save')}
      </Button>
    </>
  );
  const columns = (
    <ImportColumns
      columns={preview.columns}
      onChange={(fields) => choose({ fields, answers: [] })}
    />
  );
  return (
    <Page title={t('title')} subtitle={<bdi>{preview.fileName}</bdi>} actions={actions}>
      {unmapped.length > 0 ? (
        <>
          <Alert color="yellow">
            {t('unmapped', { fields: unmapped.map((field) => t(field)).join(' · ') })}
          </Alert>
          {columns}
        </>
      ) : (
        <>
          <StatCards
            stats={[
              {
                label: t('added'),
                value: format.number(added.length),
                tone: added.length > 0 ? 'success' : undefined,
              },
              {
                label: t('changed'),
                value: format.number(changed.length),
                tone: changed.length > 0 ? 'info' : undefined,
              },
              { label: t('unchanged'), value: format.number(unchangedCount) },
              {
                label: t('missing'),
                value: format.number(missing.length),
                tone: missing.length > 0 ? 'warning' : undefined,
              },
              { label: t('duplicates'), value: format.number(duplicates.length) },
              {
                label: t('problems'),
                value: format.number(problems.length),
                tone: problems.length > 0 ? 'danger' : undefined,
              },
            ]}
          />
          {unsure.length > 0 && (
            <Section title={t('unsure')} hint={t('unsureHint')} flush>
              <DataTable
                rows={unsure}
                rowKey={({ row }) => String(row)}
                paging={paging}
                empty={{ title: t('none') }}
                columns={[
                  { title: t('row'), width: 70, cell: ({ row }) => row },
                  {
                    title: t('name'),
                    cell: ({ name, address }) => (
                      <TwoLines main={name} detail={<bdi>{address}</bdi>} />
                    ),
                  },
                  {
                    title: t('details'),
                    cell: ({ row, name, candidates }) => (
                      <Select
                        aria-label={name}
                        placeholder={t('unsure')}
                        value={null}
                        onChange={(value) => answer(row, value)}
                        data={[
                          ...candidates.map((person) => ({
                            value: person.id,
                            label: `${person.name} · ${person.address}`,
                          })),
                          { value: NEW, label: t('someoneNew') },
                        ]}
                      />
                    ),
                  },
                ]}
              />
            </Section>
          )}
          <ImportShifts
            shifts={preview.shifts}
            onChange={(hours) =>
              choose({
                shiftHours: [
                  ...(choices.shiftHours ?? []).filter(({ key }) => key !== hours.key),
                  hours,
                ],
              })
            }
          />
          <ImportLists preview={preview} removeIds={removeIds} onRemove={setRemoveIds} />
          {columns}
        </>
      )}
    </Page>
  );
}
