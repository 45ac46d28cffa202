import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Credentials} from '@leadline/domain';
import type {Browser} from '@playwright/test';
import sirv from 'sirv';
import {mountApi} from '../../../dev/api';
import {createThrowawayDatabase, type ThrowawayDatabase} from '../../../dev/localDatabase';
import {LOGINS, type Person} from '../../../dev/logins';
import {pdfRoute} from '../../../dev/pdfRoute';
import type {StartingData} from '../../../dev/prepareDatabase';
import {SAMPLE_FIRM} from '../../../dev/sample/firm';
import {Api} from './api';
import {readPrepared} from './prepared';

/** The real API and the bundled app on a free port, with a database of the test's own. */
export class TestServer {
  private port = 0;
  private shutDown?: () => Promise<void>;

  private constructor(
    readonly database: ThrowawayDatabase,
    private readonly browser: Browser,
  ) {}

  static async create(data: StartingData, browser: Browser) {
    const database = await createThrowawayDatabase(readPrepared().templateUrls[data]);
    const server = new TestServer(database, browser);
    await server.start();
    return server;
  }

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  /** Signs in to the API, apart from any phone. */
  as(who: Person | Credentials) {
    return Api.signIn(this.url, typeof who === 'string' ? LOGINS[who] : who);
  }

  /** After `stop`, starts a new server at the same address, on the same database. */
  async start() {
    const api = await mountApi(this.database.url, SAMPLE_FIRM);
    const bundle = sirv(readPrepared().bundleFolder);
    const pdf = pdfRoute(() => this.browser);
    const listener = createServer((request, response) =>
      bundle(request, response, () => pdf(request, response, () => api.handle(request, response))),
    );
    await once(listener.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (listener.address() as AddressInfo).port;
    this.shutDown = () => {
      listener.close().closeAllConnections();
      return api.close();
    };
  }

  async stop() {
    await this.shutDown?.();
    this.shutDown = undefined;
  }

  async dispose() {
    await this.stop();
    await this.database.drop();
  }
}
