import { useFormat, useText } from '@fleet/client';
import type { Names } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Column, Icon, Row, Text } from '../../../components';
import { searchMessages } from '../search-messages';

const doorstepM = 20;

interface End {
  name: Names;
  walkM?: number;
}

function EndRow({ name, walkM, isLast }: End & { isLast?: boolean }): ReactElement {
  const t = useText(searchMessages);
  const format = useFormat();
  return (
    <Row gap={8}>
      <Icon
        name={isLast ? 'location' : 'radio-button-on'}
        size={16}
        color={isLast ? 'text' : 'lines'}
      />
      <Row grow wrap gap={4}>
        <Column least={140}>
          <Text variant="strong">{format.name(name)}</Text>
        </Column>
        {walkM !== undefined && (
          <Text variant="detail">
            {walkM < doorstepM ? t('noWalk') : t('walk', { distance: format.distance(walkM) })}
          </Text>
        )}
      </Row>
    </Row>
  );
}

/** Where a journey is boarded and left, with the walk at each end where it is known. */
export function JourneyEnds({ from, to }: { from: End; to: End }): ReactElement {
  return (
    <Column gap={4}>
      <EndRow {...from} />
      <EndRow {...to} isLast />
    </Column>
  );
}
