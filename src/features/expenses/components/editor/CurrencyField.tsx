import {CURRENCIES} from '@leadline/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SelectField} from '../../../../shared/components';
import {joinFacts} from '../../../../shared/utils';
import {useAppSelector} from '../../../../store';
import type {ExpenseForm} from '../../formValues';
import {selectPreferredCurrencies} from '../../selectors';

const NAMES_BY_CODE = new Map(CURRENCIES.map(({code, name}) => [code, name]));

/** Every ISO 4217 currency, recent ones first. Memoised, so typing an amount skips its options. */
export const CurrencyField = memo(({control}: Pick<ExpenseForm, 'control'>) => {
  const {t} = useTranslation('expenses');
  const preferredCodes = useAppSelector(selectPreferredCurrencies);
  const options = [...new Set([...preferredCodes, ...NAMES_BY_CODE.keys()])].map(code => ({
    value: code,
    label: joinFacts(code, NAMES_BY_CODE.get(code)),
    shortLabel: code,
  }));
  return (
    <View style={styles.field}>
      <SelectField
        control={control}
        name="currency"
        label={t('field.currency')}
        options={options}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  field: {width: '38%', minWidth: 128},
});
