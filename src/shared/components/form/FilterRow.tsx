import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Row} from '../ui/Stack';

/** At a font scale of 1. Larger text raises it until each control takes a row. */
const MIN_CONTROL_WIDTH = 160;

/** Lays out a list's `SearchField` and `Select` controls, two to a row where they fit. */
export function FilterRow({children}: PropsWithChildren) {
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns = width >= 2 * MIN_CONTROL_WIDTH * fontScale;
  const cellStyle = hasTwoColumns ? styles.halfWidth : styles.fullWidth;
  return (
    <Row wrap gap="sm" align="flex-start">
      {Children.map(children, control => control && <View style={cellStyle}>{control}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: {flexGrow: 1, flexBasis: '45%'},
  fullWidth: {width: '100%'},
});
