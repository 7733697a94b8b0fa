import { useFormat, useMe, useText } from '@fleet/client';
import { type MessageView, describeError } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Icon, Row, Text } from '../../components';
import { getOutbox, queueMessage } from '../../outbox/app-outbox';
import type { Entry } from '../../outbox/entries';
import { colors, radii, surface } from '../../theme';
import { messages } from './messages';

export function SentBubble({ message }: { message: MessageView }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const mine = message.senderId === useMe().id;
  const { role, senderName, text } = message;
  const sender = [senderName, role !== 'rider' && t(role)].filter(Boolean).join(' · ');
  return (
    <Column gap={0} style={[styles.bubble, mine && styles.mine]}>
      {!mine && sender ? (
        <Text variant="chip" color={role === 'rider' ? 'lines' : 'warning'}>
          {sender}
        </Text>
      ) : null}
      <Text selectable ownDirection color={text ? 'text' : 'hint'}>
        {text || t('deleted')}
      </Text>
      <Text variant="chip" color="secondary" style={styles.foot}>
        {mine ? `${format.time(message.sentAt)} · ${t('sent')}` : format.time(message.sentAt)}
      </Text>
    </Column>
  );
}

export function UnsentBubble({ entry }: { entry: Entry<'message'> }): ReactElement {
  const t = useText(messages);
  const { language } = useFormat();
  const { failure, body } = entry;
  const color = failure ? 'dangerText' : 'warning';
  const remove = (): void => getOutbox().remove(entry);
  const sendAgain = (): void => {
    queueMessage(body.threadId, body.text);
    remove();
  };
  return (
    <Column gap={2} style={[styles.bubble, styles.mine, failure && styles.failed]}>
      <Text selectable ownDirection>
        {body.text}
      </Text>
      <Row gap={4} style={styles.foot}>
        <Icon name={failure ? 'alert-circle' : 'time'} size={13} color={color} />
        <Text variant="chip" color={color}>
          {t(failure ? 'failed' : 'queued')}
        </Text>
      </Row>
      {failure && (
        <>
          <Text variant="detail">{describeError(failure, language)}</Text>
          <Row gap={0}>
            <Button kind="quiet" label={t('retry')} onPress={sendAgain} />
            <Button kind="quiet" label={t('remove')} onPress={remove} />
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...surface,
    alignSelf: 'flex-start',
    maxWidth: '84%',
    marginBottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.list,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.chosen, borderColor: colors.chosen },
  failed: { backgroundColor: colors.dangerFill, borderColor: colors.dangerBorder },
  foot: { alignSelf: 'flex-end' },
});
