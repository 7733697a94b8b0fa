import { useText, words } from '@fleet/client';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, radii, space } from '../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { messages } from './messages';
import { Text } from './Text';

interface Question {
  title: string;
  body?: string;
  /** Leave it out for a dialog that only tells. */
  confirmLabel?: string;
  cancelLabel?: string;
  danger?: boolean;
}

const toastMs = 4000;

const usePrompts = create<{
  question?: Question & { answer: (yes: boolean) => void };
  toast?: { text: string; detail?: string };
}>(() => ({}));

/** Asks in a dialog of the app's own, since `Alert` does nothing in a browser. */
export function ask(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      usePrompts.setState({ question: undefined });
      resolve(yes);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}

/** A short line at the top of the screen that says something worked. */
export function showToast(text: string, detail?: string): void {
  usePrompts.setState({ toast: { text, detail } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Draws what `ask` and `showToast` raise. The app has one. */
export function Prompts(): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const { question, toast } = usePrompts();
  const top = useSafeAreaInsets().top + space.gap;

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => usePrompts.setState({ toast: undefined }), toastMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <>
      {toast && (
        <View role="status" style={[styles.toast, { top }]}>
          <Text variant="strong">{toast.text}</Text>
          {toast.detail ? (
            <Text variant="detail" color="text">
              {toast.detail}
            </Text>
          ) : null}
        </View>
      )}
      {question && (
        <Dialog title={question.title} body={question.body} onClose={() => question.answer(false)}>
          <Button
            kind={question.danger ? 'danger' : 'main'}
            label={question.confirmLabel ?? t('ok')}
            onPress={() => question.answer(true)}
          />
          {question.confirmLabel ? (
            <Button
              kind="secondary"
              label={question.cancelLabel ?? word('cancel')}
              onPress={() => question.answer(false)}
            />
          ) : null}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: space.gutter,
    end: space.gutter,
    padding: 13,
    borderWidth: 1,
    borderColor: colors.lines,
    borderRadius: radii.list,
    backgroundColor: colors.chosen,
    pointerEvents: 'none',
  },
});
