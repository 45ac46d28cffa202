import {Refusal} from '@leadline/domain';
import {z} from 'zod';
import type {Api, Services} from '../http/api';

export function addHealthRoute(app: Api, {db}: Services): void {
  app.get(
    '/health',
    {
      config: {openTo: 'anyone'},
      schema: {
        summary: 'Whether the database answers',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async request => {
      try {
        await db.selectFrom('clock').select('stamp').execute();
        return {status: 'ok' as const};
      } catch (err) {
        request.log.error({err}, 'the database does not answer');
        throw new Refusal(503, 'server_fault');
      }
    },
  );
}
