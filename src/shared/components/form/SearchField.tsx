import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {Spacing, useColors} from '../../../theme';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {useControlStyles} from './useControlStyles';

interface SearchFieldProps {
  /** Says what can be searched for. It is the accessible name and the placeholder. */
  label: string;
  /** Shortens the placeholder to "Search", for a field that shares its row. */
  compact?: boolean;
  value: string;
  onChange(text: string): void;
}

export function SearchField({label, compact, value, onChange}: SearchFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const control = useControlStyles();
  const colors = useColors();
  return (
    <View style={[control.box, styles.box, isFocused && control.focused]}>
      <Icon name="magnify" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={compact ? t('list.search') : label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[control.content, control.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="secondary"
          label={t('list.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {paddingLeft: Spacing.md},
  input: {paddingLeft: Spacing.sm},
});
