import {Pressable, StyleSheet} from 'react-native';
import {Size, Spacing} from '../../../theme';
import {Icon} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';

interface CheckboxProps {
  label: string;
  hint?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({label, hint, checked, onChange}: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={checked ? 'action' : 'secondary'}
        size={26}
      />
      <Stack fill gap="none">
        <Text>{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: Size.touch,
    minWidth: Size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.md,
    paddingVertical: Spacing.sm,
  },
  pressed: {opacity: 0.6},
});
