import {explainFailure} from './commands/run';
import {startServer} from './server';
import {readSettings} from './settings';

async function serve(): Promise<void> {
  const toldToStop = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const server = await startServer(readSettings());
  await toldToStop;
  await server.close();
}

serve().catch(explainFailure);
