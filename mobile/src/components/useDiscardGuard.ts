import { useText } from '@fleet/client';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { messages } from './messages';
import { ask } from './prompts';

/**
 * Asks before going back from a form with unsaved input. Leave after a save with `replace` or
 * `popTo`, which pass without the question.
 */
export function useDiscardGuard(unsaved: boolean): void {
  const t = useText(messages);
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data: { action } }) => {
    const leave =
      !['GO_BACK', 'POP'].includes(action.type) ||
      (await ask({
        title: t('discardTitle'),
        body: t('discardBody'),
        confirmLabel: t('discard'),
        cancelLabel: t('keepEditing'),
        danger: true,
      }));
    if (leave) navigation.dispatch(action);
  });
}
