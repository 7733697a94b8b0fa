import { useText } from '@fleet/client';
import type { LineListing } from '@fleet/contracts';
import type { ReactNode } from 'react';
import { StatusPill } from '../../kit';
import { messages } from './messages';

/** A proposed line says what it is waiting for. */
export function LineStatusPill({ line }: { line: LineListing }): ReactNode {
  const t = useText(messages);
  if (line.status !== 'proposed') {
    const tone = ({ active: 'success', paused: 'warning', archived: 'neutral' } as const)[
      line.status
    ];
    return <StatusPill tone={tone}>{t(line.status)}</StatusPill>;
  }
  if (line.offerState === 'declined') return <StatusPill tone="danger">{t('declined')}</StatusPill>;
  if (!line.partnerId) return <StatusPill tone="warning">{t('needsPartner')}</StatusPill>;
  if (!line.companyName || line.offerState === 'accepted')
    return <StatusPill tone="warning">{t('needsCrew')}</StatusPill>;
  return <StatusPill tone="info">{t(line.isPartner ? 'offeredToYou' : 'offered')}</StatusPill>;
}
