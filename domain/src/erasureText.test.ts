import {redactorsFor} from './erasureText';

const redactors = (name, colleagues = [], registrations = ['AB12 CDE']) =>
  redactorsFor({names: [name], emails: ['ann+sea@firm.test'], registrations}, colleagues);

test.each([
  ['Ann Lee', 'Dived with ANN  lee’s team', 'Dived with Former staff member’s team'],
  ['Ann Lee', 'Joann Lee and Ann Leeds', 'Joann Lee and Ann Leeds'],
  ['Ann Lee', 'Ask Ann+Sea@firm.test.', 'Ask [erased].'],
  ['Ann Lee', 'Van ab12cde, or AB-12-CDE', 'Van [erased], or [erased]'],
  ['Łukasz Żak', 'z ŁUKASZ ŻAK', 'z Former staff member'],
  ['A. (Tony) Ng', 'By A. (Tony) Ng', 'By Former staff member'],
  ['佐藤', '本日は佐藤が点検', '本日はFormer staff memberが点検'],
  ['Will', 'Will check. It will hold', 'Will check. It will hold'],
  ['Will', 'Handed over to Will at noon', 'Handed over to Former staff member at noon'],
  ['Will', 'Will’s taxi', 'Former staff member’s taxi'],
])('erasing %s turns "%s" into "%s"', (name, text, expected) => {
  expect(redactors(name).others(text, 5000)).toBe(expected);
});

test('a name shared with a colleague goes only from the person’s own records', () => {
  const {own, others} = redactors('Ann Lee', ['ann lee']);
  expect(own('Taxi for Ann Lee', 5000)).toBe('Taxi for Former staff member');
  expect(others('Taxi for Ann Lee', 5000)).toBe('Taxi for Ann Lee');
});

test('a colleague’s longer name stays whole', () => {
  const {own} = redactors('Ann Lee', ['Mary Ann Lee', 'Ann Lee-Smith']);
  expect(own('Mary Ann Lee, Ann Lee-Smith, Ann Lee', 5000)).toBe(
    'Mary Ann Lee, Ann Lee-Smith, Former staff member',
  );
});

test('a registration that may be a figure or a stopgap spares other text', () => {
  const {own, others} = redactors('Ann Lee', [], ['12345', 'TBC']);
  expect(own('Fuel for 12345, date TBC', 5000)).toBe('Fuel for [erased], date TBC');
  expect(others('Ran 12345 m of line', 5000)).toBe('Ran 12345 m of line');
});

test('a text at its limit stays within it and loses nothing else', () => {
  expect(redactors('Ann Lee').own('Ann Lee saw fog', 15)).toBe('… saw fog');
});
