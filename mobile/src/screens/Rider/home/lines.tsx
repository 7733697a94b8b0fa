import { useText } from '@fleet/client';
import type { Membership } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, Card, IconTile, ListRow, Row, ListHeading, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/types';
import { messages as lineMessages } from '../line/messages';
import { messages } from './messages';

export function NoLinesCard(): ReactElement {
  const t = useText(messages);
  const navigation = useAppNavigation();
  return (
    <Card>
      <Row>
        <IconTile name="bus" />
        <Text grow variant="strong">
          {t('noLines')}
        </Text>
      </Row>
      <Button
        small
        icon="keypad"
        label={t('enterCode')}
        onPress={() => navigation.navigate('JoinLine')}
      />
    </Card>
  );
}

export function MyLines({ places }: { places: Membership[] }): ReactElement | null {
  const t = useText(messages);
  const lineText = useText(lineMessages);
  const navigation = useAppNavigation();
  if (places.length === 0) return null;
  return (
    <>
      <Row spread>
        <ListHeading>{t('myLines')}</ListHeading>
        <Button kind="quiet" label={t('allTrips')} onPress={() => navigation.navigate('MyTrips')} />
      </Row>
      {places.map(({ id, line, state }) => (
        <ListRow
          key={id}
          icon={state === 'active' ? 'git-commit' : 'hourglass'}
          accent={state === 'active' ? 'lines' : 'warning'}
          title={line.name}
          detail={state === 'active' ? (line.companyName ?? lineText(line.kind)) : lineText(state)}
          onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}
        />
      ))}
    </>
  );
}
