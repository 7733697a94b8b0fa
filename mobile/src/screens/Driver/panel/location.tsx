import { useConnection, useNow, useText } from '@fleet/client';
import { signalLostAfterS } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Badge, Button, Callout, Row, ask } from '../../../components';
import { askForLocation, useSharing } from '../../../location/sharing';
import { openSettings } from '../../../platform/settings';
import { messages } from '../messages';

export function LocationBlocked(): ReactElement | null {
  const t = useText(messages);
  const block = useSharing((state) => state.block);
  async function showSettings(): Promise<void> {
    if (!(await openSettings()))
      await ask({ title: t('locationTitle'), body: t('browserSettings') });
  }
  if (!block) return null;
  return (
    <Callout color="danger" icon="location" title={t('locationTitle')} text={t(block)}>
      <Row gap={8}>
        <Button small grow label={t('openSettings')} onPress={showSettings} />
        <Button small grow kind="secondary" label={t('checkAgain')} onPress={askForLocation} />
      </Row>
    </Callout>
  );
}

/** Says that riders can see the bus only while they really can. */
export function SharingBadge(): ReactElement {
  const t = useText(messages);
  const offline = useConnection() === 'offline';
  const fixAtMs = useSharing((state) => state.fix?.atMs ?? 0);
  if (useNow() - fixAtMs > signalLostAfterS * 1000)
    return <Badge color="warning" icon="locate" label={t('finding')} />;
  if (offline) return <Badge color="secondary" icon="save" label={t('recording')} />;
  return <Badge color="success" icon="radio" label={t('sharing')} />;
}
