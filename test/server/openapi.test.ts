import committedDocument from '../../docs/openapi.json';
import {runCommand} from './support/processes';

test('docs/openapi.json is what `npm run openapi` generates', async () => {
  const generatedDocument = JSON.parse(await runCommand('', 'describeApi'));

  expect(committedDocument).toEqual(generatedDocument);
});
