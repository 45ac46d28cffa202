test('plurals work where Intl.PluralRules is missing, as on Hermes', () => {
  delete Intl.PluralRules;
  const {i18n} = require('.');
  i18n.addResources('en', 'trial', {change_one: '1 change', change_other: '{{count}} changes'});

  expect(Intl.PluralRules.polyfill).toBe(true);
  expect([0, 1, 1.5].map(count => i18n.t('trial:change', {count}))).toEqual([
    '0 changes',
    '1 change',
    '1.5 changes',
  ]);
});
