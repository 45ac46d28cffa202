import {StyleSheet} from 'react-native';
import {Radius, Size, Spacing, themedStyles, Typography} from '../../../theme';

/** The outlined box that every kind of field shares. */
export const useControlStyles = themedStyles(colors =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderRadius: Radius.control,
      borderColor: colors.inputBorder,
      backgroundColor: colors.card,
    },
    focused: {borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}`},
    invalid: {borderColor: colors.refused, boxShadow: `0 0 0 1px ${colors.refused}`},
    content: {flex: 1, minWidth: 0, minHeight: Size.touch, padding: Spacing.md},
    // No line height: iOS would push a single line off centre. The box shows the focus.
    input: {
      fontFamily: Typography.body.fontFamily,
      fontSize: Typography.body.fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  }),
);
