import { useText, words } from '@fleet/client';
import { type CrewView } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { ListRow, PlateBadge } from '../components';
import { messages } from './messages';

/** The driver and the plate to look for. */
export function CrewRow({ crew }: { crew: CrewView }): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const about = [t('driver'), crew.vehicleCategory && word(crew.vehicleCategory)];
  return (
    <ListRow
      bare
      icon="person"
      accent="secondary"
      title={crew.driverName ?? t('noDriver')}
      detail={crew.driverName ? about.filter(Boolean).join(' · ') : undefined}
      end={crew.plate ? <PlateBadge plate={crew.plate} /> : null}
    />
  );
}
