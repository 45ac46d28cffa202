import {sql} from 'kysely';
import {together} from '../database/fragments';
import {runCommand} from './run';

// A backup also brings back sign-ins that have been ended since, such as a lost phone's.
runCommand(async db => {
  await together([sql`update clock set epoch = default`, sql`delete from sign_ins`]).execute(db);
  return 'Everyone must sign in again, and every device will then pull afresh.';
});
