import { useLanguage, useText } from '@fleet/client';
import { type DriverTrip, describeError } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Badge, Button, Callout } from '../../../components';
import { getOutbox, useOutboxEntries } from '../../../outbox/app-outbox';
import { type DriverEntry, isAction, isOnTrip } from '../../../outbox/entries';
import { messages } from '../messages';

export function useQueuedActions(trip: DriverTrip): DriverEntry[] {
  const actions = useOutboxEntries().entries.filter(isAction);
  return actions.filter((entry) => isOnTrip(entry, trip) && !entry.failure);
}

export function QueuedBadge({ trip }: { trip: DriverTrip }): ReactElement | null {
  const t = useText(messages);
  const count = useQueuedActions(trip).length;
  return count ? <Badge color="warning" icon="time" label={t('queuedCount', { count })} /> : null;
}

/** What the server refused, with its reason, until the driver has seen it. */
export function FailedActions({ trip }: { trip?: DriverTrip }): ReactElement[] {
  const t = useText(messages);
  const language = useLanguage();
  const actions = useOutboxEntries().entries.filter(isAction);
  return actions.flatMap((entry) =>
    entry.failure && (!trip || isOnTrip(entry, trip)) ? (
      <Callout
        key={entry.seq}
        color="danger"
        title={t('failed', { what: t(`kind.${entry.kind}`) })}
        text={describeError(entry.failure, language)}
      >
        <Button
          small
          kind="secondary"
          label={t('dismiss')}
          onPress={() => getOutbox().remove(entry)}
        />
      </Callout>
    ) : (
      []
    ),
  );
}
