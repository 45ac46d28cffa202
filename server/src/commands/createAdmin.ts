import {randomUUID} from 'node:crypto';
import {parseArgs} from 'node:util';
import {field, invalidField, parseOrRefuse, put, type Account} from '@leadline/domain';
import {z} from 'zod';
import {resetPassword} from '../accounts/passwords';
import {runCommand, temporaryPasswordNotice} from './run';

const optionsSchema = z.object({email: field.email, name: field.requiredName});

runCommand(async db => {
  const {values} = parseArgs({options: {email: {type: 'string'}, name: {type: 'string'}}});
  const {email, name} = parseOrRefuse(optionsSchema, values);
  const password = await resetPassword(db, null, async ledger => {
    if ((await ledger.facts.find('users', {email})).length > 0) {
      throw invalidField('email', 'email_taken');
    }
    const at = new Date().toISOString();
    const account: Account = {
      id: randomUUID(),
      version: 1,
      updatedAt: at,
      createdAt: at,
      name,
      email,
      role: 'admin',
      active: true,
      mustChangePassword: true,
    };
    await ledger.add([put('users', account, 'created')], {byUserId: null, at});
    return account.id;
  });
  return temporaryPasswordNotice(email, password);
});
