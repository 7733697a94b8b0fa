import { useText } from '@fleet/client';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, type IconName, IconTile, Row, Text, ask } from '../../../components';
import { useAppNavigation } from '../../../navigation/types';
import type { ColorName } from '../../../theme';
import { messages } from './messages';

interface TileProps {
  icon: IconName;
  accent: ColorName;
  title: string;
  about?: string;
  badge?: string;
  onPress: () => void;
}

function Tile({ icon, accent, title, about, badge, onPress }: TileProps): ReactElement {
  return (
    <Card compact onPress={onPress} style={styles.tile}>
      <IconTile name={icon} color={accent} size={38} />
      <Column gap={0}>
        <Text variant="strong" color={badge ? 'secondary' : 'text'}>
          {title}
        </Text>
        {badge ? (
          <Row>
            <Badge label={badge} color="secondary" />
          </Row>
        ) : (
          <Text variant="detail">{about}</Text>
        )}
      </Column>
    </Card>
  );
}

export function ServiceTiles(): ReactElement {
  const t = useText(messages);
  const navigation = useAppNavigation();
  return (
    <>
      <Row style={styles.pair}>
        <Tile
          icon="ticket"
          accent="lines"
          title={t('booking')}
          about={t('bookingAbout')}
          onPress={() => navigation.navigate('BookingSearch')}
        />
        <Tile
          icon="car"
          accent="requests"
          title={t('request')}
          about={t('requestAbout')}
          onPress={() => navigation.navigate('RequestVehicle')}
        />
      </Row>
      <Row style={styles.pair}>
        <Tile
          icon="people"
          accent="carShare"
          title={t('carShare')}
          about={t('carShareAbout')}
          onPress={() => navigation.navigate('CarShare')}
        />
        <Tile
          icon="car-sport"
          accent="secondary"
          title={t('cab')}
          badge={t('soon')}
          onPress={() => ask({ title: t('soon'), body: t('cabSoon') })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  tile: { flex: 1, padding: 12, gap: 8 },
});
