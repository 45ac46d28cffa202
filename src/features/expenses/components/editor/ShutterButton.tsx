import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';
import {useGuardedPress} from '../../../../shared/hooks/useGuardedPress';
import {Radius, Spacing, themedStyles, useColors} from '../../../../theme';

interface ShutterButtonProps {
  disabled: boolean;
  onPress(): Promise<void>;
}

export function ShutterButton({disabled, onPress}: ShutterButtonProps) {
  const {t} = useTranslation('expenses');
  const styles = useStyles();
  const colors = useColors();
  const {press, isBusy, isLocked} = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={t('camera.capture')}
      aria-busy={isBusy}
      disabled={disabled || isLocked}
      onPress={press}
      style={({pressed}) => [styles.ring, (pressed || disabled) && styles.dimmed]}>
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.header} />}
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    ring: {
      width: 76,
      height: 76,
      padding: Spacing.xs,
      borderWidth: 3,
      borderColor: colors.onHeader,
      borderRadius: Radius.full,
    },
    disc: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: Radius.full,
      backgroundColor: colors.onHeader,
    },
    dimmed: {opacity: 0.4},
  }),
);
