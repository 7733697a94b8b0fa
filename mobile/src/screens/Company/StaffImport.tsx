import { useAction, useEndpoint, useErrorText, useFormat, useText } from '@fleet/client';
import { rosterApi, rowProblemTexts, type ImportPreview } from '@fleet/contracts';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  Callout,
  Dialog,
  ErrorNote,
  ListRow,
  showToast,
  Text,
  ValueRow,
} from '../../components';
import { pickFile } from '../../platform/files';
import { colors } from '../../theme';
import { messages } from './messages';

const problemsShown = 5;

export function StaffImport({ siteId }: { siteId: string }): ReactElement {
  const t = useText(messages);
  const errorText = useErrorText();
  const params = { siteId };
  const summary = useEndpoint(rosterApi.summary, { params }).data;
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const upload = useAction(rosterApi.upload, { onSuccess: setPreview, refreshes: [] });

  async function choose(): Promise<void> {
    const file = await pickFile(rosterApi.upload.upload.maxBytes);
    if (file) upload.mutate({ params, query: { fileName: file.name }, file: file.bytes });
  }
  return (
    <>
      <ListRow
        icon="document-attach-outline"
        title={t('importStaff')}
        detail={summary?.people ? t('onRoster', { count: summary.people }) : t('importHint')}
        end={upload.isPending && <ActivityIndicator color={colors.lines} />}
        onPress={() => void choose().catch((error: unknown) => showToast(errorText(error)))}
      />
      <ErrorNote error={upload.error} />
      {summary && summary.noPin > 0 && <Callout text={t('noPins', { count: summary.noPin })} />}
      {preview && <PreviewDialog preview={preview} onClose={() => setPreview(null)} />}
    </>
  );
}

function PreviewDialog({
  preview,
  onClose,
}: {
  preview: ImportPreview;
  onClose: () => void;
}): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const commit = useAction(rosterApi.commit, {
    onSuccess: ({ added, changed }) => {
      onClose();
      showToast(t('saved', { added, changed }));
    },
  });
  const { id, fileName, problems, shifts, unmapped, unsure } = preview;
  if (unmapped.length + unsure.length > 0)
    return <Dialog title={t('preview')} body={t('needsDesk')} onClose={onClose} />;
  return (
    <Dialog title={t('preview')} body={fileName} onClose={onClose}>
      {(['added', 'changed', 'missing', 'duplicates'] as const)
        .filter((list) => preview[list].length > 0)
        .map((list) => (
          <ValueRow key={list} label={t(list)} value={format.number(preview[list].length)} />
        ))}
      {preview.unchangedCount > 0 && (
        <ValueRow label={t('unchanged')} value={format.number(preview.unchangedCount)} />
      )}
      {shifts
        .filter(({ assumed }) => assumed)
        .map(({ key, name, startTime, endTime }) => (
          <Callout
            key={key}
            text={t('assumed', { name, hours: format.ltr(`${startTime}–${endTime}`) })}
          />
        ))}
      {problems.slice(0, problemsShown).map(({ row, cause }) => (
        <Text key={`${row} ${cause}`} variant="detail" color="warning">
          {t('problem', { row, text: format.name(rowProblemTexts[cause]) })}
        </Text>
      ))}
      {problems.length > problemsShown && (
        <Text variant="detail" color="secondary">
          {t('moreProblems', { count: problems.length - problemsShown })}
        </Text>
      )}
      <ErrorNote error={commit.error} />
      <Button
        label={t('save')}
        busy={commit.isPending}
        onPress={() => commit.mutate({ params: { id }, body: {} })}
      />
    </Dialog>
  );
}
