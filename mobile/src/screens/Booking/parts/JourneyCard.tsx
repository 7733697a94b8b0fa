import { useFormat, useText } from '@fleet/client';
import { type Journey, type JourneyStop, cairoDate } from '@fleet/contracts';
import type { ReactElement, ReactNode } from 'react';
import { Card, Column, Icon, Row, Text } from '../../../components';
import { searchMessages } from '../search-messages';
import { useJourneyText } from './useJourneyText';

const doorstepM = 20;

interface JourneyCardProps {
  journey: Journey & { walkToM?: number; walkFromM?: number };
  onPress?: () => void;
  /** Pills along the foot. */
  children?: ReactNode;
}

function StopRow({
  stop,
  walkM,
  isLast,
}: {
  stop: JourneyStop;
  walkM?: number;
  isLast?: boolean;
}): ReactElement {
  const t = useText(searchMessages);
  const format = useFormat();
  return (
    <Row gap={8}>
      <Icon
        name={isLast ? 'location' : 'radio-button-on'}
        size={16}
        color={isLast ? 'text' : 'lines'}
      />
      <Text variant="strong" grow numberOfLines={2}>
        {format.name(stop.name)}
      </Text>
      {walkM !== undefined && (
        <Text variant="detail" color="secondary">
          {walkM < doorstepM ? t('noWalk') : t('walk', { distance: format.distance(walkM) })}
        </Text>
      )}
    </Row>
  );
}

/** The times, fare and stops of an offer or a booking. */
export function JourneyCard({ journey, onPress, children }: JourneyCardProps): ReactElement {
  const t = useText(searchMessages);
  const format = useFormat();
  const text = useJourneyText();
  const { board, alight, lineName } = journey;
  const times = t('between', { from: format.time(board.at), to: format.time(alight.at) });
  return (
    <Card compact onPress={onPress}>
      <Column gap={0}>
        <Row spread>
          <Text variant="headline">{times}</Text>
          <Text variant={journey.payer === 'rider' ? 'cardTitle' : 'strong'} color="lines">
            {text.price(journey)}
          </Text>
        </Row>
        <Text variant="detail" color="secondary">
          {format.day(cairoDate(board.at))} · {lineName}
        </Text>
      </Column>
      <Column gap={4}>
        <StopRow stop={board} walkM={journey.walkToM} />
        <StopRow stop={alight} walkM={journey.walkFromM} isLast />
      </Column>
      {children && (
        <Row wrap gap={8}>
          {children}
        </Row>
      )}
    </Card>
  );
}
