import {gunzipSync} from 'node:zlib';
import {createReplyCompactor, expandReplies} from '@leadline/domain';
import type {Transport} from './backends/types';
import type {Environment} from './environment';

export const NETWORK_FAULTS = [
  {name: 'lost_request', weight: 3},
  {name: 'lost_reply', weight: 5},
  {name: 'timeout', weight: 0.5},
  {name: 'repeated_request', weight: 2},
  {name: 'late_request', weight: 1},
  {name: 'error_status', weight: 2},
  {name: 'error_status_after_commit', weight: 1},
  {name: 'error_in_batch', weight: 3},
  {name: 'captive_portal', weight: 2},
];

interface RawResponse {
  status: number;
  content: string | Buffer;
}

const SERVER_ERROR = {code: 'server_fault', message: 'Injected by the simulation.'};
const PORTAL_PAGE = '<!doctype html><title>Crew Wi-Fi</title>';

const createNetworkError = () => new TypeError('Network request failed');

const rejectOnAbort = (signal: AbortSignal) =>
  new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(createNetworkError()));
  });

/** One device's connection to the backend, with latency and random faults. */
export class FaultyNetwork implements Transport {
  url: string;
  /** The probability that a request meets a fault. */
  faultRate = 0;
  /** Requests that are still to reach the backend, although their sender may have given up. */
  private undeliveredCount = 0;

  constructor(
    private environment: Environment,
    private deviceName: string,
  ) {
    this.url = environment.backend.transport.url;
  }

  async fetch(url, init) {
    const {status, content} = await this.sendRequest(init.signal, fault =>
      url.endsWith('/batch') ? this.deliverBatch(url, init, fault) : this.deliverJson(url, init),
    );
    return {status, text: async () => content} as Response;
  }

  async upload({signal, ...request}) {
    const {status, content} = await this.sendRequest(signal, async () => {
      const response = await this.environment.backend.transport.upload(request);
      if (response.status === 200) {
        this.environment.journal.uploadedKeys.add(JSON.parse(response.body).key);
      }
      return {status: response.status, content: response.body};
    });
    return {status, body: content.toString()};
  }

  async download({signal, ...request}) {
    const {status, content} = await this.sendRequest(signal, async () => {
      const response = await this.environment.backend.transport.download(request);
      return {status: response.status, content: response.bytes};
    });
    return {status, bytes: Buffer.from(content)};
  }

  async waitForDelayedRequests(): Promise<void> {
    while (this.undeliveredCount > 0) {
      await this.environment.clock.sleep(500);
    }
  }

  private async delayRequest(delayMs: number): Promise<void> {
    this.undeliveredCount++;
    await this.environment.clock.sleep(delayMs);
    this.undeliveredCount--;
  }

  private async deliverJson(url, {method, headers, body}): Promise<RawResponse> {
    const response = await this.environment.backend.transport.fetch(url, {method, headers, body});
    return {status: response.status, content: await response.text()};
  }

  private async deliverBatch(url, init, fault?: string): Promise<RawResponse> {
    const {random, journal, logEvent} = this.environment;
    const {'Content-Encoding': encoding, ...headers} = init.headers;
    const {calls, compact} = JSON.parse(encoding ? gunzipSync(init.body).toString() : init.body);
    // An unknown path makes the backend skip the call and its dependants, as a 500 would.
    const failedCall = fault === 'error_in_batch' ? random.pickItem(calls.slice(0, 8)) : undefined;
    const sentCalls = calls.map(call => (call === failedCall ? {...call, path: '/unknown'} : call));
    const body = JSON.stringify({calls: sentCalls, compact});
    const response = await this.deliverJson(url, {method: 'POST', headers, body});
    if (response.status !== 200 || (!failedCall && calls[0].method === 'GET')) {
      return response;
    }

    const replies = expandReplies(calls, JSON.parse(response.content.toString()).replies);
    calls.forEach((call, index) => {
      if (call === failedCall) {
        replies[index] = {status: 500, body: SERVER_ERROR};
      } else if (call.method !== 'GET') {
        const outcome = journal.addResponse(call, replies[index]);
        logEvent(`response/${outcome}`, `${this.deviceName} ${call.method} ${call.path}`);
      }
    });
    const compactReplies = replies.map(createReplyCompactor(calls));
    return {status: 200, content: JSON.stringify({replies: compactReplies})};
  }

  private sendRequest(signal: AbortSignal, deliverRequest: (fault?) => Promise<RawResponse>) {
    const {random, clock, logEvent} = this.environment;
    let fault: string | undefined;
    if (random.nextBoolean(this.faultRate)) {
      fault = random.pickWeightedItem(NETWORK_FAULTS).name;
      logEvent(`fault/${fault}`, this.deviceName);
    }
    const transferRequest = async () => {
      await this.delayRequest(this.pickLatency());
      const response = await this.applyFault(fault, () => clock.trackIo(deliverRequest(fault)));
      await clock.sleep(this.pickLatency());
      return response;
    };
    return Promise.race([transferRequest(), rejectOnAbort(signal)]);
  }

  private pickLatency(): number {
    const {random} = this.environment;
    const isCongested = random.nextBoolean(this.faultRate / 4);
    return random.nextInteger(20, isCongested ? 12_000 : 400);
  }

  private async applyFault(fault: string | undefined, deliverRequest: () => Promise<RawResponse>) {
    const {random} = this.environment;
    switch (fault) {
      case 'lost_request':
        throw createNetworkError();
      case 'lost_reply':
        await deliverRequest();
        throw createNetworkError();
      case 'timeout':
        return new Promise<never>(() => {});
      case 'repeated_request':
        await deliverRequest();
        return deliverRequest();
      case 'late_request':
        void this.delayRequest(random.nextInteger(500, 15_000)).then(deliverRequest);
        throw createNetworkError();
      case 'error_status':
        return {
          status: random.pickItem([408, 429, 500, 503]),
          content: JSON.stringify(SERVER_ERROR),
        };
      case 'error_status_after_commit':
        await deliverRequest();
        return {status: 504, content: '<h1>Gateway Timeout</h1>'};
      case 'captive_portal':
        return {status: random.pickItem([200, 200, 403, 511]), content: PORTAL_PAGE};
      default:
        return deliverRequest();
    }
  }
}
