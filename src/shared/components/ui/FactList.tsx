import {Children, Fragment, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Spacing, themedStyles} from '../../../theme';
import {Stack} from './Stack';
import {Text} from './Text';

interface FactRowProps {
  label: string;
  value: ReactNode;
  /** Puts the value under its label, for running text. */
  stacked?: boolean;
}

export function FactRow({label, value, stacked}: FactRowProps) {
  const styles = useStyles();
  return (
    <View style={stacked ? styles.stacked : styles.inline}>
      <Text variant="caption">{label}</Text>
      {typeof value === 'object' ? value : <Text selectable>{value}</Text>}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Rules a line between its children. */
export function FactList({children}: PropsWithChildren) {
  return (
    <Stack gap="sm">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    stacked: {gap: Spacing.xs},
    inline: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: Spacing.lg,
    },
    divider: {height: 1, backgroundColor: colors.divider},
  }),
);
