import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import {LOGINS, type Person} from '../../../dev/logins';
import type {StartingData} from '../../../dev/prepareDatabase';
import {Phone} from './phone';
import {TestServer} from './server';

interface Fixtures {
  /** What the database starts with. Choose with `test.use({data: 'sample'})`. */
  data: StartingData;
  server: TestServer;
  /** Opens the app on a new phone, signed in if a person is given. */
  phone(person?: Person, options?: BrowserContextOptions): Promise<Phone>;
  /** Fails the test if a page of that context throws or contacts another host. */
  watchForFaults(context: BrowserContext): void;
}

export const test = base.extend<Fixtures>({
  data: ['logins', {option: true}],

  async server({data, browser}, provide) {
    const server = await TestServer.create(data, browser);
    await provide(server);
    await server.dispose();
  },

  async watchForFaults({server}, provide) {
    const faults: string[] = [];
    await provide(context => {
      context.on('weberror', fault => faults.push(fault.error().stack || fault.error().message));
      context.on('request', request => {
        const {protocol, origin} = new URL(request.url());
        if (protocol.startsWith('http') && origin !== server.url) {
          faults.push(`A request to another host: ${request.url()}`);
        }
      });
    });
    expect(faults).toEqual([]);
  },

  async context({context, watchForFaults}, provide) {
    watchForFaults(context);
    await provide(context);
  },

  async phone({browser, server, watchForFaults}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (person, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchForFaults(context);
      const phone = new Phone(await context.newPage());
      await phone.page.goto(`${server.url}/app`);
      if (person) {
        await phone.signIn(LOGINS[person]);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
