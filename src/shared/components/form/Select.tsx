import {Picker} from '@react-native-picker/picker';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {Fonts, themedStyles} from '../../../theme';
import {memoGeneric} from '../memoGeneric';
import {Button} from '../ui/Button';
import {Dialog} from '../ui/Dialog';
import type {ChoiceProps, Option} from '../ui/types';
import {PickerButton, PickerDisplay} from './PickerDisplay';
import {useControlStyles} from './useControlStyles';

interface SelectProps<Value extends string> extends ChoiceProps<Value> {
  invalid?: boolean;
}

function renderItems(options: readonly Option[], emptyLabel: string | undefined) {
  const items = emptyLabel === undefined ? options : [{value: '', label: emptyLabel}, ...options];
  return items.map(({value, label}) => <Picker.Item key={value} value={value} label={label} />);
}

/** The native picker, styled as a field. Use `SelectField` inside a form. */
function SelectBase<Value extends string>({
  label,
  options,
  value,
  onChange,
  invalid,
}: SelectProps<Value>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const control = useControlStyles();
  const [isActive, setIsActive] = useState(false);
  const [wheelValue, setWheelValue] = useState('');

  const selectedOption = options.find(option => option.value === value);
  const displayProps = {
    valueLabel: selectedOption?.shortLabel ?? selectedOption?.label,
    placeholder: t('form.choose'),
    icon: 'chevron-down',
  } as const;
  // A picker always has a selected item, so an empty value needs its own.
  const emptyLabel = selectedOption ? undefined : displayProps.placeholder;
  const items = useMemo(() => renderItems(options, emptyLabel), [options, emptyLabel]);
  // The overlay is transparent and can have thousands of items, so it mounts after the first paint.
  const isOverlayMounted = useDeferredValue(true, false);

  function selectValue(pickedValue: string) {
    const option = options.find(candidate => candidate.value === pickedValue);
    if (option && option !== selectedOption) {
      onChange(option.value);
    }
  }

  function openWheel() {
    setWheelValue(selectedOption?.value ?? '');
    setIsActive(true);
  }

  function confirmWheelValue() {
    selectValue(wheelValue);
    setIsActive(false);
  }

  return (
    <View style={[control.box, isActive && control.focused, invalid && control.invalid]}>
      {Platform.OS === 'ios' ? (
        <>
          <PickerButton label={label} onOpen={openWheel} {...displayProps} />
          <Dialog
            sheet
            isOpen={isActive}
            title={label}
            onCancel={() => setIsActive(false)}
            actions={<Button label={t('done')} onPress={confirmWheelValue} />}>
            <Picker
              accessibilityLabel={label}
              selectedValue={wheelValue}
              onValueChange={pickedValue => setWheelValue(pickedValue)}
              itemStyle={styles.wheelItem}>
              {items}
            </Picker>
          </Dialog>
        </>
      ) : (
        <>
          <PickerDisplay {...displayProps} />
          {isOverlayMounted && (
            <Picker<string>
              accessibilityLabel={label}
              aria-invalid={invalid}
              prompt={label}
              selectedValue={selectedOption?.value ?? ''}
              onValueChange={selectValue}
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
