import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import { type NoticeView, cairoDate, defaultPageSize, inboxApi } from '@fleet/contracts';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  EmptyState,
  ErrorNote,
  IconTile,
  ListPage,
  Row,
  ListHeading,
  Text,
} from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { colors, radii } from '../../theme';
import { messages } from './messages';
import { findSubjectKind, openSubject } from './subjects';
import { useNoticeText } from './useNoticeText';

const mostShown = 200;

function NoticeCard({
  notice,
  onPress,
}: {
  notice: NoticeView;
  onPress: () => void;
}): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const { title, body } = useNoticeText()(notice);
  const kind = findSubjectKind(notice.subject);
  return (
    <Card compact onPress={onPress}>
      <Row style={styles.top}>
        <IconTile size={38} name={kind?.icon ?? 'notifications'} color={kind?.accent} />
        <Column grow gap={2}>
          <Row gap={8}>
            <Text grow variant="strong" color={notice.read ? 'secondary' : 'text'}>
              {title}
            </Text>
            {!notice.read && <View role="img" aria-label={t('unread')} style={styles.dot} />}
          </Row>
          <Text variant="detail">{body}</Text>
          <Text variant="chip" color="hint">
            {format.time(notice.createdAt)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function InboxScreen(): ReactElement {
  const navigation = useAppNavigation();
  const t = useText(messages);
  const format = useFormat();
  const [longer, setLonger] = useState(false);
  const inbox = useEndpoint(inboxApi.list, longer ? { query: { limit: mostShown } } : undefined, {
    placeholderData: keepPreviousData,
  });
  const markRead = useAction(inboxApi.markRead, { refreshes: [inboxApi.list.path] });
  const notices = inbox.data?.items ?? [];
  const dayOf = (index: number): string => notices[index] && cairoDate(notices[index].createdAt);

  const open = ({ id, read, subject }: NoticeView): void => {
    if (!read) markRead.mutate({ body: { ids: [id] } });
    openSubject(navigation, subject);
  };

  return (
    <ListPage
      title={t('title')}
      actions={
        !!inbox.data?.unread && (
          <Button kind="quiet" label={t('markAll')} onPress={() => markRead.mutate({ body: {} })} />
        )
      }
      query={inbox}
      items={notices}
      keyOf={(notice) => notice.id}
      onEndReached={() => notices.length >= defaultPageSize && setLonger(true)}
      empty={<EmptyState icon="notifications-outline" title={t('empty')} body={t('emptyBody')} />}
      renderItem={(notice, index) => (
        <Column gap={8}>
          {dayOf(index) !== dayOf(index - 1) && (
            <ListHeading>{format.day(dayOf(index))}</ListHeading>
          )}
          <NoticeCard notice={notice} onPress={() => open(notice)} />
        </Column>
      )}
    >
      <ErrorNote error={markRead.error} />
    </ListPage>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.lines },
});
