import { useConnection, useErrorText, useText, words } from '@fleet/client';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '../theme';
import { Button } from './Button';
import { Callout } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Column, Row } from './layout';
import { messages } from './messages';
import { Text } from './Text';

export function Loading(): ReactElement {
  const t = useText(messages);
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.secondary} />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  accent?: ColorName;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  return (
    <Column style={styles.state}>
      <IconTile name={props.icon} color={props.accent ?? 'secondary'} size={60} />
      <Column gap={4}>
        <Text center variant="cardTitle">
          {props.title}
        </Text>
        {props.body ? (
          <Text center color="secondary">
            {props.body}
          </Text>
        ) : null}
      </Column>
      {props.children}
    </Column>
  );
}

function ErrorState(props: { error: unknown; onRetry: () => unknown }): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const errorText = useErrorText();
  return (
    <EmptyState icon="cloud-offline-outline" title={t('failed')} body={errorText(props.error)}>
      <Button small kind="secondary" icon="refresh" label={word('retry')} onPress={props.onRetry} />
    </EmptyState>
  );
}

/** Why a save failed. Shows nothing while there is no error. */
export function ErrorNote({ error }: { error: unknown }): ReactElement | null {
  const errorText = useErrorText();
  return error ? <Callout color="danger" text={errorText(error)} /> : null;
}

export interface Fetched<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Shows a query's data once there is any, even saved data, and otherwise why there is none. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Fetched<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Loading />;
}

export function OfflineStrip(): ReactElement | null {
  const t = useText(messages);
  if (useConnection() !== 'offline') return null;
  return (
    <Row role="status" gap={8} style={styles.offline}>
      <Icon name="cloud-offline" size={16} color="offlineText" />
      <Text variant="chip" color="offlineText">
        {t('offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: 12 },
  offline: { justifyContent: 'center', padding: 6, backgroundColor: colors.offlineFill },
});
