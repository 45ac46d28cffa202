import type {Credentials} from '@leadline/domain';
import type {Browser} from '@playwright/test';
import {serveBundledApp} from '../../../dev/bundledApp';
import {createThrowawayDatabase, type ThrowawayDatabase} from '../../../dev/localDatabase';
import {LOGINS, type Person} from '../../../dev/logins';
import type {StartingData} from '../../../dev/prepareDatabase';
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
    const {port, close} = await serveBundledApp({
      bundleDirectory: readPrepared().bundleFolder,
      databaseUrl: this.database.url,
      browser: this.browser,
      port: this.port,
    });
    this.port = port;
    this.shutDown = close;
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
