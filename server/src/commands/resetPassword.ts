import {parseArgs} from 'node:util';
import {credentialsSchema, parseOrRefuse} from '@leadline/domain';
import {resetPassword} from '../accounts/passwords';
import {runCommand, temporaryPasswordNotice} from './run';

// For when the only administrator cannot sign in.
runCommand(async db => {
  const {values} = parseArgs({options: {email: {type: 'string'}}});
  const {email} = parseOrRefuse(credentialsSchema.pick({email: true}), values);
  const password = await resetPassword(db, null, async ({facts}) => {
    const [user] = await facts.find('users', {email, active: true});
    if (!user) {
      throw new Error('--email: No active account has this email.');
    }
    return user.id;
  });
  return temporaryPasswordNotice(email, password);
});
