import { useAction, useFormat, useText } from '@fleet/client';
import { tripControlApi, type IssueView, type TripStopView } from '@fleet/contracts';
import { alpha, Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { joinDetails, TwoLines, useShowError } from '../../kit';
import { toneColors } from '../../theme';
import { alertMessages, causeMessages, messages } from './messages';
import { toneOf } from './TripPills';

interface Props {
  issue: IssueView;
  stops: TripStopView[];
  resolvable: boolean;
}

export function IssueAlert({
  issue: { id, kind, detail, note, at },
  stops,
  resolvable,
}: Props): ReactNode {
  const t = useText(messages);
  const alertText = useText(alertMessages);
  const causeText = useText(causeMessages);
  const format = useFormat();
  const resolve = useAction(tripControlApi.resolveIssue, { onError: useShowError() });

  function explain(text: string): string | undefined {
    if (kind === 'speeding') return format.speed(Number(text));
    if (kind === 'skippedStop') return stops[Number(text)]?.name[format.language];
    if (kind === 'riderProblem' || kind === 'conflict')
      return causeText(text as Parameters<typeof causeText>[0]);
    return text;
  }

  return (
    <Group
      justify="space-between"
      wrap="nowrap"
      gap="xs"
      px="sm"
      py={8}
      bdrs="md"
      bg={alpha(toneColors[toneOf(kind)], 0.1)}
      c={toneColors[toneOf(kind)]}
    >
      <TwoLines
        main={alertText(kind)}
        detail={joinDetails([format.time(at), detail && explain(detail), note])}
      />
      {resolvable && (
        <Button
          size="compact-xs"
          variant="default"
          flex="none"
          loading={resolve.isPending}
          onClick={() => resolve.mutate({ params: { id } })}
        >
          {t('resolve')}
        </Button>
      )}
    </Group>
  );
}
