import {parseArgs} from 'node:util';
import {parseSettings} from '@leadline/server';
import {mountApi} from './api';
import {findChromium} from './chromium';
import {startDevServer} from './devServer';
import {
  createDatabaseIfMissing,
  databaseName,
  localDatabaseUrl,
  withDatabaseName,
} from './localDatabase';
import {LOGINS} from './logins';
import {prepareDatabase} from './prepareDatabase';
import {SAMPLE_FIRM} from './sample/firm';

function welcome(address: string, database: string): string {
  const logins = Object.values(LOGINS).map(
    ({email, password, role, name}) =>
      `  ${email.padEnd(22)}${password}  ${role.padEnd(10)}${name}`,
  );
  return `\nLeadline is at ${address} (database ${database}). Sign in as:\n\n${logins.join('\n')}\n`;
}

async function main(): Promise<void> {
  const {empty} = parseArgs({options: {empty: {type: 'boolean'}}}).values;
  const named = localDatabaseUrl();
  const url = empty ? withDatabaseName(named, `${databaseName(named)}_empty`) : named;
  const settings = parseSettings({...process.env, DATABASE_URL: url});
  const firm = settings.firm.name ? settings.firm : SAMPLE_FIRM;
  const chromiumPath = findChromium();

  await createDatabaseIfMissing(url);
  console.log('Preparing the database and building the app…');
  await prepareDatabase(url, empty ? 'logins' : 'sample', firm);
  const address = await startDevServer(settings.port, await mountApi(url, firm), chromiumPath);
  console.log(welcome(address, databaseName(url)));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
