import { useAction, useText } from '@fleet/client';
import { type CodeMatch, type Membership, membersApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { Button, Callout, Card, CityMap, ErrorNote, Page } from '../../../components';
import { messages } from './messages';
import { ScheduleCard } from './ScheduleCard';
import { wayMap } from './ways';
import { WayStops } from './WayStops';

interface LinePreviewProps {
  code: string;
  match: Extract<CodeMatch, { type: 'line' }>;
  onJoined: (membership: Membership) => void;
  onBack: () => void;
}

export function LinePreview({ code, match, onJoined, onBack }: LinePreviewProps): ReactElement {
  const t = useText(messages);
  const [stopId, setStopId] = useState<string>();
  const join = useAction(membersApi.join, { onSuccess: onJoined });
  const { line, isFull, needsApproval } = match;
  const action = needsApproval ? 'apply' : isFull ? 'joinWaitlist' : 'join';
  return (
    <Page
      title={line.name}
      subtitle={line.companyName ?? undefined}
      badge={t(line.kind)}
      onBack={onBack}
      footer={
        <>
          <ErrorNote error={join.error} />
          <Button
            label={t(stopId ? action : 'chooseStop')}
            disabled={!stopId}
            busy={join.isPending}
            onPress={() => stopId && join.mutate({ body: { code, stopId } })}
          />
        </>
      }
    >
      {isFull && <Callout text={t('full')} />}
      {needsApproval && (
        <Callout color="lines" icon="information-circle" text={t('needsApproval')} />
      )}
      <CityMap height={190} {...wayMap(line.ways.toSite, stopId)} />
      <Card title={t('chooseStop')}>
        <WayStops way={line.ways.toSite} myStopId={stopId} onChoose={setStopId} />
      </Card>
      <ScheduleCard line={line} myStopId={stopId} />
    </Page>
  );
}
