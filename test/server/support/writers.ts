import {owner} from '../../contract/support/firm';
import {writeOf} from '../../contract/support/person';
import {newExpense} from '../../contract/support/records';
import {waitUntil} from '../../support/waitUntil';

const BATCH_SIZE = 5;

/** Returns the status of each call. A request with no response counts as 503. */
async function sendBatch(calls): Promise<number[]> {
  const response = await owner.post('/batch', {calls}).catch(() => ({status: 503}));
  return response.status === 200
    ? response.body.replies.map(reply => reply.status)
    : calls.map(() => response.status);
}

/** Creates expenses until stopped. Like a device, a writer resends only unacknowledged writes. */
export function startWriters(project, writerCount: number) {
  const acknowledgedIds: string[] = [];
  const errorStatuses: number[] = [];
  let isStopping = false;

  async function sendUntilAcknowledged(calls) {
    const statuses = await sendBatch(calls);
    const acknowledgedCalls = calls.filter((_call, index) => statuses[index] === 200);
    const retryCalls = calls.filter((_call, index) => statuses[index] >= 500);
    acknowledgedIds.push(...acknowledgedCalls.map(call => call.body.id));
    errorStatuses.push(...statuses.filter(status => status !== 200));
    if (retryCalls.length > 0) {
      await sendUntilAcknowledged(retryCalls);
    }
  }

  async function runWriter() {
    while (!isStopping) {
      const expenses = Array.from({length: BATCH_SIZE}, () => newExpense(project));
      await sendUntilAcknowledged(
        expenses.map(expense => ({...writeOf(expense), idempotencyKey: expense.id})),
      );
    }
  }

  const runningWriters = Array.from({length: writerCount}, runWriter);
  return {
    acknowledgedIds,
    errorStatuses,
    waitForWrites(writeCount: number) {
      const expectedCount = acknowledgedIds.length + writeCount;
      return waitUntil(() => acknowledgedIds.length >= expectedCount);
    },
    async stop() {
      isStopping = true;
      await Promise.all(runningWriters);
    },
  };
}
