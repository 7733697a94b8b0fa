import { useFormat, useText } from '@fleet/client';
import { NewMessageDto, checkDto, maxMessageLength } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, IconButton, Input, Row, Text, useDiscardGuard } from '../../components';
import { queueMessage } from '../../outbox/app-outbox';
import { radii } from '../../theme';
import { useDriverTrips } from '../Driver/useDriverTrips';
import { messages } from './messages';

const presets = {
  driver: ['onMyWay', 'waiting', 'traffic'],
  rider: ['waiting', 'twoMinutes', 'goOn'],
} as const;

/** The count appears as the limit comes near. */
const countFrom = maxMessageLength - 100;

export function Composer({ threadId }: { threadId: string }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const [text, setText] = useState('');
  const drives = useDriverTrips().data?.some((trip) => (trip.requestId ?? trip.id) === threadId);
  const valid = !checkDto(NewMessageDto, { threadId, clientId: threadId, text }).faults;
  const { length } = [...text.trim()];
  useDiscardGuard(length > 0);

  function send(): void {
    queueMessage(threadId, text.trim());
    setText('');
  }

  return (
    <>
      {!text && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row gap={8}>
            {presets[drives ? 'driver' : 'rider'].map((preset) => (
              <Chip
                key={preset}
                label={t(preset)}
                onPress={() => queueMessage(threadId, t(preset))}
              />
            ))}
          </Row>
        </ScrollView>
      )}
      {length > countFrom && (
        <Text role="status" variant="chip" color={valid ? 'secondary' : 'dangerText'}>
          {format.ltr(`${length} / ${maxMessageLength}`)}
        </Text>
      )}
      <Row gap={8}>
        <Input
          multiline
          {...{ rows: text.length > 30 ? 3 : undefined }}
          label={t('message')}
          placeholder={t('message')}
          invalid={length > 0 && !valid}
          value={text}
          onChangeText={setText}
          style={[styles.input, text.length <= 30 && styles.oneLine]}
        />
        <IconButton icon="send" color="lines" label={t('send')} disabled={!valid} onPress={send} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 48, maxHeight: 120, borderRadius: radii.button },
  oneLine: { height: 48 },
});
