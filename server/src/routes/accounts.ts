import {
  activitySchema,
  credentialsSchema,
  field,
  passwordChangeSchema,
  signInSchema,
} from '@leadline/domain';
import {z} from 'zod';
import {requireAdmin} from '../accounts/caller';
import {readActivity} from '../accounts/me';
import {changePassword, resetPassword} from '../accounts/passwords';
import {refresh, signIn, signOut} from '../accounts/signIns';
import {noContent, type Api, type Services} from '../http/api';
import {currentActor} from '../writing/write';

export function addAccountRoutes(app: Api, {db}: Services): void {
  app.post(
    '/auth/login',
    {
      config: {openTo: 'anyone'},
      schema: {summary: 'Sign in', body: credentialsSchema, response: {200: signInSchema}},
    },
    ({body, ip}) => signIn(db, {...body, address: ip}),
  );

  app.post(
    '/auth/refresh',
    {
      config: {openTo: 'anyone'},
      schema: {
        summary: 'Trade a refresh token for new tokens',
        body: signInSchema.pick({refreshToken: true}),
        response: {200: signInSchema},
      },
    },
    ({body}) => refresh(db, body.refreshToken),
  );

  app.post(
    '/auth/logout',
    {
      config: {openTo: 'temporary password'},
      schema: {summary: 'End this sign-in', response: noContent},
    },
    async ({caller}, reply) => {
      await signOut(db, caller.signInId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password',
    {
      config: {openTo: 'temporary password'},
      schema: {
        summary: 'Change your password and end your other sign-ins',
        body: passwordChangeSchema,
        response: noContent,
      },
    },
    async ({caller, body, ip}, reply) => {
      await changePassword(db, caller, body, ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/users/:id/password-reset',
    {
      schema: {
        summary: 'Give someone a temporary password and end their sign-ins',
        params: z.object({id: field.id}),
        response: {200: z.object({temporaryPassword: z.string()})},
      },
    },
    async ({caller: {actor}, params}) => {
      requireAdmin(actor);
      const temporaryPassword = await resetPassword(db, actor.id, async ledger => {
        requireAdmin(await currentActor(ledger, actor.id));
        return params.id;
      });
      return {temporaryPassword};
    },
  );

  app.get(
    '/activity',
    {schema: {summary: 'When each person last synced', response: {200: activitySchema}}},
    ({caller}) => {
      requireAdmin(caller.actor);
      return readActivity(db);
    },
  );
}
