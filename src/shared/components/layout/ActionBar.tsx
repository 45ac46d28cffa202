import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Spacing, themedStyles} from '../../../theme';
import {ButtonRow} from '../ui/Button';
import {Note} from '../ui/Note';
import {Column} from './Column';
import {useBottomInset} from './useBottomInset';

interface ActionBarProps {
  /** Why an action is not allowed yet, or what it will do. */
  note?: string;
  /** Buttons, with the main one last. */
  children?: ReactNode;
}

export function ActionBar({note, children}: ActionBarProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + Spacing.md;
  return (
    <View style={[styles.bar, {paddingBottom}]}>
      <Column gap="sm">
        {!!note && <Note icon="information-outline" text={note} />}
        {!!children && <ButtonRow>{children}</ButtonRow>}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    bar: {
      paddingTop: Spacing.md,
      borderTopWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
  }),
);
