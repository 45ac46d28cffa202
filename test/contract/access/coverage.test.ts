import {ROUTES} from '../support/routes';
import {ACCESS} from './table';

test('the access table has every route of the server, and no other', () => {
  expect(new Set(ACCESS.map(([route]) => route))).toEqual(new Set(ROUTES));
});
