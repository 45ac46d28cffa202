import {parse} from 'yaml';
import {runCommand} from '../../server/support/processes';
import {ACCESS} from './table';

test('the access table has every route of the server, and no other', async () => {
  const {paths} = parse(await runCommand('', 'describeApi'));

  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );

  expect(new Set(ACCESS.map(([route]) => route))).toEqual(new Set(routes));
});
