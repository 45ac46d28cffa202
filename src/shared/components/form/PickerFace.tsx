import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet} from 'react-native';
import {Icon, type IconName} from '../ui/Icon';
import {Row} from '../ui/Stack';
import {Text} from '../ui/Text';
import {useControlStyles} from './useControlStyles';

interface PickerFaceProps {
  chosen: string | undefined;
  placeholder: string;
  icon: IconName;
}

/** What a closed picker shows. The control around or over it speaks for it. */
export const PickerFace = memo(({chosen, placeholder, icon}: PickerFaceProps) => {
  const control = useControlStyles();
  return (
    <Row aria-hidden gap="sm" justify="space-between" style={control.content}>
      <Text tone={chosen ? 'text' : 'secondary'} numberOfLines={2}>
        {chosen ?? placeholder}
      </Text>
      <Icon name={icon} tone="secondary" />
    </Row>
  );
});

interface PickerButtonProps extends PickerFaceProps {
  label: string;
  onOpen(): void;
}

export function PickerButton({label, onOpen, ...face}: PickerButtonProps) {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('form.chosen', {label, value: face.chosen ?? face.placeholder})}
      onPress={() => {
        Keyboard.dismiss();
        onOpen();
      }}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <PickerFace {...face} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, flexDirection: 'row'},
  pressed: {opacity: 0.6},
});
