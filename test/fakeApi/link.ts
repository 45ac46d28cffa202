import {Refusal} from '@leadline/domain';
import type {Database} from './database';
import {Faults, type CallLine} from './faults';
import {answer, replyToRefusal, type Call} from './routes';
import {readCall, writeReply, type WireReply, type WireRequest} from './wire';

const PORTAL_PAGE: WireReply = {
  status: 200,
  type: 'text/html',
  content: '<!doctype html><title>Crew Wi-Fi</title><h1>Sign in to use the internet</h1>',
};

const networkError = () => new TypeError('Network request failed');

function callsIn(request: Call): CallLine[] {
  const {calls} = (request.body ?? {}) as {calls?: CallLine[]};
  return Array.isArray(calls) ? [request, ...calls] : [request];
}

function wait(ms: number, signal?: AbortSignal | null): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = ms === Infinity ? undefined : setTimeout(resolve, ms);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(signal.reason);
    });
  });
}

/** The way from a device to the fake server, with all that can go wrong on it. */
export class Link {
  readonly db: Database;
  readonly faults = new Faults();
  readonly requests: Call[] = [];
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(db: Database) {
    this.db = db;
  }

  /** One piece of work at a time stands in for the server's transactions. */
  inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(work, work);
    this.lastTurn = turn;
    return turn;
  }

  async send(request: WireRequest): Promise<WireReply> {
    try {
      return await this.carry(await readCall(request), request.signal);
    } catch (error) {
      return writeReply(replyToRefusal(error));
    }
  }

  private async carry(call: Call, signal?: AbortSignal | null): Promise<WireReply> {
    signal?.throwIfAborted();
    this.requests.push(call);
    const fault = this.faults.takeNetworkFault(callsIn(call));
    if (fault === 'silence' || this.faults.delayMs > 0) {
      await wait(fault === 'silence' ? Infinity : this.faults.delayMs, signal);
    }
    if (fault === 'no_connection') {
      throw networkError();
    }
    if (fault === 'captive_portal') {
      return PORTAL_PAGE;
    }
    if (typeof fault === 'number') {
      throw new Refusal(fault, fault === 429 ? 'too_many_tries' : 'server_fault');
    }
    const reply = await this.inTurn(() => answer(this, call)).catch(replyToRefusal);
    if (fault === 'lost_reply') {
      throw networkError();
    }
    return writeReply(reply);
  }
}
