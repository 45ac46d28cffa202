import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {Spacing} from '../../../theme';
import {i18n} from '../../i18n';
import {Note} from '../ui/Note';
import {Text} from '../ui/Text';

export interface FieldWords {
  label: string;
  hint?: string;
  optional?: boolean;
}

interface FieldFrameProps extends FieldWords {
  error?: string;
  /** Lets the control point at the line that describes it. */
  noteId?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

export function fullLabel({label, optional}: FieldWords): string {
  return optional ? i18n.t('form.optional', {label}) : label;
}

/** A control with its label above, and its error or else its hint below. */
export function FieldFrame({error, noteId, ref, children, ...words}: FieldFrameProps) {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <Text variant="caption">{fullLabel(words)}</Text>
      {children}
      {error ? (
        <Note id={noteId} announce icon="alert-circle-outline" tone="refused" text={error} />
      ) : (
        !!words.hint && <Note id={noteId} text={words.hint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: Spacing.xs},
});
