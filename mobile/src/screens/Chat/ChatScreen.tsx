import { useText } from '@fleet/client';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState, Loaded, PageFrame, Text } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';
import { SentBubble, UnsentBubble } from './Bubble';
import { Composer } from './Composer';
import { messages } from './messages';
import { type ThreadItem, useThread } from './useThread';

const keyOf = (item: ThreadItem): string => String('kind' in item ? item.seq : item.number);

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const t = useText(messages);
  const { threadId, title } = route.params;
  const { query, items, loadOlder, isLoadingOlder } = useThread(threadId);
  const list = useRef<FlashListRef<ThreadItem>>(null);
  const lastKey = items.map(keyOf).at(-1);

  useEffect(() => void list.current?.scrollToEnd(), [lastKey]);

  return (
    <PageFrame
      lead={
        <Column grow gap={0}>
          <Text role="heading" variant="cardTitle">
            {t('chat')}
          </Text>
          {title ? (
            <Text variant="detail" numberOfLines={1}>
              {title}
            </Text>
          ) : null}
        </Column>
      }
      footer={<Composer threadId={threadId} />}
    >
      {items.length ? (
        <FlashList
          ref={list}
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) =>
            'kind' in item ? <UnsentBubble entry={item} /> : <SentBubble message={item} />
          }
          ListHeaderComponent={
            loadOlder && (
              <Button kind="quiet" label={t('older')} busy={isLoadingOlder} onPress={loadOlder} />
            )
          }
          maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      ) : (
        <Loaded query={query}>
          {() => <EmptyState icon="chatbubbles-outline" title={t('empty')} body={t('emptyBody')} />}
        </Loaded>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingTop: 8 } });
