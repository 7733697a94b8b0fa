import { useFormat, useText } from '@fleet/client';
import { type Journey, cairoDate } from '@fleet/contracts';
import type { ReactElement, ReactNode } from 'react';
import { Card, Column, Row, Text } from '../../../components';
import { searchMessages } from '../search-messages';
import { useJourneyText } from './useJourneyText';
import { JourneyEnds } from './JourneyEnds';

interface JourneyCardProps {
  journey: Journey & { walkToM?: number; walkFromM?: number };
  onPress?: () => void;
  /** Pills along the foot. */
  children?: ReactNode;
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
        <Text variant="strong" color="secondary">
          {format.day(cairoDate(board.at))}
        </Text>
        <Row spread wrap gap={4}>
          <Text variant="headline">{times}</Text>
          <Text variant={journey.payer === 'rider' ? 'cardTitle' : 'strong'} color="lines">
            {text.price(journey)}
          </Text>
        </Row>
        <Text variant="detail" color="secondary">
          {lineName}
        </Text>
      </Column>
      <JourneyEnds
        from={{ name: board.name, walkM: journey.walkToM }}
        to={{ name: alight.name, walkM: journey.walkFromM }}
      />
      {children && (
        <Row wrap gap={8}>
          {children}
        </Row>
      )}
    </Card>
  );
}
