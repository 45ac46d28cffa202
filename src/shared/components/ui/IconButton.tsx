import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';
import {Radius, Size, useColors, type TextTone} from '../../../theme';
import {useGuardedPress} from '../../hooks/useGuardedPress';
import {Icon} from './Icon';
import type {Action} from './types';

interface IconButtonProps extends Required<Action> {
  tone?: TextTone;
  disabled?: boolean;
}

export function IconButton({icon, label, onPress, tone = 'text', disabled}: IconButtonProps) {
  const colors = useColors();
  const {press, isBusy, isLocked} = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isLocked}
      onPress={press}
      style={({pressed}) => [styles.button, (pressed || disabled) && styles.dimmed]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon name={icon} size={24} tone={tone} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Size.touch,
    height: Size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.control,
  },
  dimmed: {opacity: 0.4},
});
