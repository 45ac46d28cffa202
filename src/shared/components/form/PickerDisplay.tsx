import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet} from 'react-native';
import {Icon, type IconName} from '../ui/Icon';
import {Row} from '../ui/Stack';
import {Text} from '../ui/Text';
import {useControlStyles} from './useControlStyles';

interface PickerDisplayProps {
  valueLabel: string | undefined;
  placeholder: string;
  icon: IconName;
}

/** The content of a closed picker. Screen readers read the enclosing control's label instead. */
export const PickerDisplay = memo(({valueLabel, placeholder, icon}: PickerDisplayProps) => {
  const control = useControlStyles();
  return (
    <Row aria-hidden gap="sm" justify="space-between" style={control.content}>
      <Text tone={valueLabel ? 'text' : 'secondary'} numberOfLines={2}>
        {valueLabel ?? placeholder}
      </Text>
      <Icon name={icon} tone="secondary" />
    </Row>
  );
});

interface PickerButtonProps extends PickerDisplayProps {
  label: string;
  onOpen(): void;
}

export function PickerButton({label, onOpen, ...displayProps}: PickerButtonProps) {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('form.chosen', {
        label,
        value: displayProps.valueLabel ?? displayProps.placeholder,
      })}
      onPress={() => {
        Keyboard.dismiss();
        onOpen();
      }}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <PickerDisplay {...displayProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, flexDirection: 'row'},
  pressed: {opacity: 0.6},
});
