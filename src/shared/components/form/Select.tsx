import {Picker} from '@react-native-picker/picker';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {Fonts, themedStyles} from '../../../theme';
import {memoGeneric} from '../memoGeneric';
import {Button} from '../ui/Button';
import {Dialog} from '../ui/Dialog';
import type {ChoiceProps, Option} from '../ui/types';
import {PickerButton, PickerFace} from './PickerFace';
import {useControlStyles} from './useControlStyles';

interface SelectProps<Value extends string> extends ChoiceProps<Value> {
  /** Shown while the value is none of the options. */
  placeholder?: string;
  invalid?: boolean;
}

function renderItems(options: readonly Option[], emptyLabel: string | undefined) {
  const items = emptyLabel === undefined ? options : [{value: '', label: emptyLabel}, ...options];
  return items.map(({value, label}) => <Picker.Item key={value} value={value} label={label} />);
}

/** The platform's own picker behind a box like the other fields'. It belongs to no form. */
function SelectBase<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
  invalid,
}: SelectProps<Value>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const control = useControlStyles();
  const [isActive, setIsActive] = useState(false);
  const [wheelValue, setWheelValue] = useState('');

  const chosen = options.find(option => option.value === value);
  const face = {
    chosen: chosen?.shortLabel ?? chosen?.label,
    placeholder: placeholder ?? t('form.choose'),
    icon: 'chevron-down',
  } as const;
  // A picker always rests on an item, so "nothing yet" needs one of its own.
  const emptyLabel = chosen ? undefined : face.placeholder;
  const items = useMemo(() => renderItems(options, emptyLabel), [options, emptyLabel]);
  // The overlay is transparent and can have thousands of items, so it mounts after the first paint.
  const isOverlayMounted = useDeferredValue(true, false);

  function choose(picked: string) {
    const option = options.find(candidate => candidate.value === picked);
    if (option && option !== chosen) {
      onChange(option.value);
    }
  }

  function openWheel() {
    setWheelValue(chosen?.value ?? '');
    setIsActive(true);
  }

  function acceptWheel() {
    choose(wheelValue);
    setIsActive(false);
  }

  return (
    <View style={[control.box, isActive && control.focused, invalid && control.invalid]}>
      {Platform.OS === 'ios' ? (
        <>
          <PickerButton label={label} onOpen={openWheel} {...face} />
          <Dialog
            sheet
            isOpen={isActive}
            title={label}
            onCancel={() => setIsActive(false)}
            actions={<Button label={t('done')} onPress={acceptWheel} />}>
            <Picker
              accessibilityLabel={label}
              selectedValue={wheelValue}
              onValueChange={picked => setWheelValue(picked)}
              itemStyle={styles.wheelItem}>
              {items}
            </Picker>
          </Dialog>
        </>
      ) : (
        <>
          <PickerFace {...face} />
          {isOverlayMounted && (
            <Picker<string>
              accessibilityLabel={label}
              aria-invalid={invalid}
              prompt={label}
              selectedValue={chosen?.value ?? ''}
              onValueChange={choose}
              onFocus={() => setIsActive(true)}
              onBlur={() => setIsActive(false)}
              style={styles.overlay}>
              {items}
            </Picker>
          )}
        </>
      )}
    </View>
  );
}

export const Select = memoGeneric(SelectBase);

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      // TalkBack skips a view that is wholly transparent.
      opacity: Platform.OS === 'android' ? 0.01 : 0,
    },
    wheelItem: {fontFamily: Fonts.regular, fontSize: 17, color: colors.text},
  }),
);
