import { useText, words } from '@fleet/client';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space, surface } from '../theme';
import { IconButton } from './Button';
import { Directed } from './direction';
import { Column, Row } from './layout';
import { Text } from './Text';

interface DialogProps {
  title: string;
  body?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A dark card within reach of the thumb. Render it only while it is open. */
export function Dialog({ title, body, onClose, children }: DialogProps): ReactElement {
  const word = useText(words);
  const insets = useSafeAreaInsets();
  const clear = { marginTop: insets.top + space.gap, marginBottom: insets.bottom + space.gap };
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Directed style={[styles.card, clear]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap={4}>
              <Row>
                <Text grow role="heading" variant={title.length > 32 ? 'cardTitle' : 'headline'}>
                  {title}
                </Text>
                <IconButton icon="close" label={word('close')} onPress={onClose} />
              </Row>
              {body ? <Text color="secondary">{body}</Text> : null}
            </Column>
            {children}
          </ScrollView>
        </Directed>
        <Backdrop onPress={onClose} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Closes a modal on a tap beside it. Screen readers and keyboards use its Close button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: space.gap,
    backgroundColor: colors.scrim,
  },
  card: {
    ...surface,
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.page - 2 * space.gap,
    borderRadius: radii.sheet,
    backgroundColor: colors.dialog,
  },
  content: { padding: space.card, gap: space.gap },
});
