import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {TextBox, type TextBoxProps} from '../form/TextBox';
import {Button} from './Button';
import {Dialog} from './Dialog';

export interface Question {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Names the action, such as "Delete draft". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface TextRequest extends Pick<TextBoxProps, 'label' | 'hint' | 'optional' | 'kind'> {
  initialValue?: string;
  /** Takes the trimmed text, and returns what is wrong with it, if anything. */
  validate?(text: string): string | null | undefined;
}

export interface QuestionDialogProps extends Question {
  input?: TextRequest;
  hideCancel?: boolean;
  /** Called once the dialog has gone, with the trimmed text or null if it was cancelled. */
  onAnswered(answer: string | null): void;
}

export function QuestionDialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  destructive,
  input,
  hideCancel,
  onAnswered,
}: QuestionDialogProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const [text, setText] = useState(input?.initialValue ?? '');
  const [hasTried, setHasTried] = useState(false);
  const answer = useRef<string | null>(null);
  const inputRef = useRef<TextInput>(null);
  const error = input?.validate?.(text.trim()) ?? undefined;

  function close(value: string | null) {
    // A stray tap while the dialog fades must not change the answer.
    if (isOpen) {
      answer.current = value;
      setIsOpen(false);
    }
  }

  function accept() {
    if (error) {
      setHasTried(true);
      inputRef.current?.focus();
    } else {
      close(text.trim());
    }
  }

  return (
    <Dialog
      isOpen={isOpen}
      title={title}
      message={message}
      onCancel={() => close(null)}
      // Android raises no keyboard for an input focused before its dialog is up.
      onOpened={() => inputRef.current?.focus()}
      onClosed={() => onAnswered(answer.current)}
      actions={
        <>
          {!hideCancel && (
            <Button
              variant="outline"
              label={cancelLabel ?? t('cancel')}
              onPress={() => close(null)}
            />
          )}
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={accept}
          />
        </>
      }>
      {children}
      {input && (
        <TextBox
          inputRef={inputRef}
          label={input.label}
          hint={input.hint}
          optional={input.optional}
          kind={input.kind ?? 'multiline'}
          value={text}
          onChangeText={setText}
          error={hasTried ? error : undefined}
        />
      )}
    </Dialog>
  );
}
