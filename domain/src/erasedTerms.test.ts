import {createHash} from 'node:crypto';
import {digestIdentity, findIdentity} from './erasedTerms';
import {redactorsFor} from './erasureText';

const sha256 = text => createHash('sha256').update(text).digest('hex');

const digestPerson = name =>
  digestIdentity({names: [name], emails: ['ann@firm.test'], registrations: ['AB12 XYZ']}, sha256);

test.each([
  ['Ann Lee', 'Ann Lee', 'Former staff member'],
  ['Ann Lee', 'Dived with ANN\n lee’s team', 'Dived with Former staff member’s team'],
  ['Ann Lee', 'Joann Lee and Nan Eel', 'Joann Lee and Nan Eel'],
  ['Ann Lee', 'Ask Ann@Firm.test', 'Ask [erased]'],
  ['Ann Lee', 'Van ab-12-xyz broke down', 'Van [erased] broke down'],
  ['İlker Şahin', 'With İlker ŞAHIN in İzmir', 'With Former staff member in İzmir'],
  ['佐藤', '本日は佐藤が点検', '本日はFormer staff memberが点検'],
  ['Will', 'It will go to Will', 'It will go to Former staff member'],
])('the digests of %s are enough to redact %j', (name, text, expected) => {
  const identity = findIdentity(text, digestPerson(name), sha256);

  expect(redactorsFor(identity, []).others(text, 5000)).toBe(expected);
});
