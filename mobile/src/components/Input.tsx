import { useText } from '@fleet/client';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { type ColorName, colors, fonts, radii, sizes, surface } from '../theme';
import { useDirection } from './direction';
import { Icon, type IconName } from './Icon';
import { Column, Tappable } from './layout';
import { messages } from './messages';
import { Text } from './Text';
import { scalableText } from './text-size';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }): ReactElement {
  const { label, hint, error } = props;
  return (
    <Column gap={6}>
      <Text variant="strong" color="secondary">
        {label}
      </Text>
      {props.children}
      {error ? (
        <Text role="alert" variant="detail" color="dangerText">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </Column>
  );
}

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  /** For phones, emails and numbers, which read left to right in both languages. */
  ltr?: boolean;
  /** Large, spaced capitals for a short code. */
  code?: boolean;
  ref?: Ref<TextInput>;
}

/** A line of typing scrolls sideways, and at twice the size too little of it shows. */
const mostGrowth = 1.5;

/** A bare text box. Forms use `TextField`. */
export function Input({ label, invalid, ltr, code, style, ...props }: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const readers = useDirection();
  const dir = ltr || code ? 'ltr' : readers;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.hint}
      selectionColor={colors.lines}
      maxFontSizeMultiplier={mostGrowth}
      keyboardAppearance="dark"
      {...(code && { autoCapitalize: 'characters', autoCorrect: false, placeholder: '••••••' })}
      {...props}
      {...{ dir, 'aria-invalid': invalid }}
      onFocus={() => setFocused(true)}
      onBlur={(event) => {
        setFocused(false);
        props.onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.text,
        scalableText({ fontSize: code ? 28 : 16 }, mostGrowth),
        { textAlign: readers === 'rtl' ? 'right' : 'left', writingDirection: dir },
        props.multiline && styles.multiline,
        code && styles.code,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

interface PickerBoxProps extends FieldFrameProps {
  icon: IconName;
  accent?: ColorName;
  /** What was chosen, in words. */
  text?: string;
  placeholder?: string;
  onPress: () => void;
}

/** Looks like a text box, and opens a chooser. */
export function PickerBox(props: PickerBoxProps): ReactElement {
  const t = useText(messages);
  const { label, text, error } = props;
  return (
    <FieldFrame {...props}>
      <Tappable
        aria-label={text ? `${label}: ${text}` : label}
        onPress={props.onPress}
        style={[styles.box, styles.picker, !!error && styles.invalid]}
      >
        <Icon name={props.icon} color={props.accent ?? 'secondary'} />
        <Text grow variant={text ? 'strong' : 'body'} color={text ? 'text' : 'hint'}>
          {text ?? props.placeholder ?? t('choose')}
        </Text>
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    ...surface,
    borderColor: colors.borderStrong,
    minHeight: sizes.secondaryButton,
    borderRadius: radii.input,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  text: {
    color: colors.text,
    fontFamily: fonts.body,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  code: {
    fontFamily: fonts.black,
    letterSpacing: 8,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
  focused: { borderColor: colors.lines },
  invalid: { borderColor: colors.danger },
  picker: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
