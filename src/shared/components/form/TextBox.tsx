import {memo, useId, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {Typography, useColors} from '../../../theme';
import {IconButton} from '../ui/IconButton';
import {FieldFrame, fullLabel, type FieldWords} from './FieldFrame';
import {useControlStyles} from './useControlStyles';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false} as const;

const KINDS = {
  text: {},
  multiline: {multiline: true, scrollEnabled: false, textAlignVertical: 'top'},
  name: {autoCapitalize: 'words', autoCorrect: false},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  digits: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  // Hours may be typed as 7:30, and neither phone's decimal pad has a colon.
  hours: {
    ...VERBATIM,
    keyboardType: Platform.select({
      ios: 'numbers-and-punctuation',
      android: 'visible-password',
    } as const),
  },
  email: {...VERBATIM, inputMode: 'email', autoComplete: 'off'},
  username: {...VERBATIM, inputMode: 'email', autoComplete: 'username'},
  password: {...VERBATIM, autoComplete: 'current-password'},
  newPassword: {...VERBATIM, autoComplete: 'new-password'},
} satisfies Record<string, TextInputProps>;

export interface TextBoxProps
  extends
    FieldWords,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'enterKeyHint' | 'onSubmitEditing'> {
  /** Chooses the keypad, and what autocorrection and password managers do. */
  kind?: keyof typeof KINDS;
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  error?: string;
  ref?: Ref<View>;
  inputRef?: Ref<TextInput>;
}

/** A labelled text input. Use `TextField` inside a form. */
export const TextBox = memo(
  ({
    label,
    hint,
    optional,
    error,
    ref,
    inputRef,
    kind = 'text',
    onBlur,
    ...props
  }: TextBoxProps) => {
    const {t} = useTranslation();
    const control = useControlStyles();
    const colors = useColors();
    const noteId = useId();
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    const isSecret = kind === 'password' || kind === 'newPassword';
    const labelProps = {label, hint, optional};

    return (
      <FieldFrame ref={ref} error={error} noteId={noteId} {...labelProps}>
        <View style={[control.box, isFocused && control.focused, !!error && control.invalid]}>
          <TextInput
            ref={inputRef}
            aria-label={fullLabel(labelProps)}
            aria-invalid={!!error}
            aria-describedby={error || hint ? noteId : undefined}
            accessibilityHint={error ?? hint}
            secureTextEntry={isSecret && !isRevealed}
            placeholderTextColor={colors.secondary}
            // Keeps the keyboard open while focus moves to the next input.
            submitBehavior={props.enterKeyHint === 'next' ? 'submit' : undefined}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[control.content, control.input, kind === 'multiline' && styles.multiline]}
            {...KINDS[kind]}
            {...props}
          />
          {isSecret && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'form.hidePassword' : 'form.showPassword')}
              tone="secondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </View>
      </FieldFrame>
    );
  },
);

const styles = StyleSheet.create({
  multiline: {minHeight: 96, lineHeight: Typography.body.lineHeight},
});
