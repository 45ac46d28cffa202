import {formatAmount, totalsByCurrency, type Expense} from '@leadline/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row, Stat} from '../../../shared/components';
import {Spacing} from '../../../theme';

export function CurrencyTotals({expenses}: {expenses: readonly Expense[]}) {
  const {t} = useTranslation('expenses');
  const totals = useMemo(() => totalsByCurrency(expenses), [expenses]);
  return (
    <Row wrap gap="sm" style={styles.totals}>
      {totals.map(({currency, amount}) => (
        <View key={currency} style={styles.total}>
          <Stat label={t('list.total', {currency})} value={formatAmount(amount, currency)} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: {columnGap: Spacing.xl},
  total: {flexGrow: 1},
});
