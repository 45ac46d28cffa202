import committed from '../../docs/openapi.json';
import {runCommand} from './support/processes';

test('docs/openapi.json is what `npm run openapi` generates', async () => {
  const generated = JSON.parse(await runCommand('', 'describeApi'));

  expect(committed).toEqual(generated);
});
