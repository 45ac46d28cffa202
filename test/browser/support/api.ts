import {randomUUID} from 'node:crypto';
import type {
  Credentials,
  Entity,
  Page,
  RecordOf,
  SignatureRole,
  SignIn,
  Timesheet,
} from '@leadline/domain';
import {drawReceipt} from '../../../dev/sample/drawReceipt';
import {drawSignature} from '../../../dev/sample/drawSignature';
import {dateDaysAgo} from '../../../dev/sample/story';

type Fields = Record<string, unknown>;

async function send(url: string, method: string, body?: object, token?: string) {
  const isJson = body && !(body instanceof FormData);
  const reply = await fetch(url, {
    method,
    headers: {
      // A kept connection would be dead after the server restarts.
      Connection: 'close',
      ...(isJson && {'Content-Type': 'application/json'}),
      ...(token && {Authorization: `Bearer ${token}`}),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const text = await reply.text();
  if (!reply.ok) {
    throw new Error(`${method} ${url} answered ${reply.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** One person's calls to the real API, for arranging and checking data. A refusal throws. */
export class Api {
  private constructor(
    private readonly url: string,
    private readonly session: SignIn,
  ) {}

  static async signIn(url: string, {email, password}: Credentials) {
    return new Api(url, await send(`${url}/auth/login`, 'POST', {email, password}));
  }

  call(method: string, path: string, body?: object) {
    return send(this.url + path, method, body, this.session.accessToken);
  }

  /** The first page, which holds up to 500 records. */
  async list<E extends Entity>(entity: E) {
    const page: Page<E> = await this.call('GET', `/${entity}`);
    return page.records;
  }

  /** Creates a record, or changes one when given a stored record with fields replaced. */
  put<E extends Entity>(entity: E, record: Fields): Promise<RecordOf<E>> {
    const {id = randomUUID(), version: baseVersion, updatedAt, ...fields} = record;
    return this.call('PUT', `/${entity}/${id}`, {baseVersion, ...fields});
  }

  async upload(bytes: Buffer, type: string): Promise<string> {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(bytes)], {type}));
    return (await this.call('POST', '/media', form)).key;
  }

  async downloadFile(key: string): Promise<Buffer> {
    const response = await fetch(`${this.url}/media/${key}`, {
      headers: {Connection: 'close', Authorization: `Bearer ${this.session.accessToken}`},
    });
    if (!response.ok) {
      throw new Error(`GET /media/${key} returned status ${response.status}`);
    }
    return Buffer.from(await response.arrayBuffer());
  }

  /** An active project with Amira on it. */
  addProject(fields?: Fields) {
    return this.put('projects', {
      code: 'MS-100',
      name: 'Channel survey',
      client: 'Gulf Port Authority',
      site: 'MV Petrel',
      location: 'Jebel Ali',
      startDate: dateDaysAgo(60),
      status: 'active',
      assigneeIds: ['amira'],
      ...fields,
    });
  }

  /** Yesterday's report of eight hours, submitted. */
  addReport(projectId: string, fields?: Fields) {
    return this.put('reports', {
      projectId,
      date: dateDaysAgo(1),
      description: 'Ran the main lines in the outer channel.',
      workSummary: 'Multibeam lines 1 to 18',
      hours: 8,
      status: 'submitted',
      ...fields,
    });
  }

  /** Yesterday's taxi fare with a receipt to match, submitted. */
  async addExpense(projectId: string, fields?: Fields) {
    const claim = {date: dateDaysAgo(1), amount: 84.5, currency: 'AED', ...fields};
    const receipt = {seller: 'Port Taxi', items: {Fare: claim.amount}};
    const photo = await drawReceipt(receipt, claim.date, claim.currency);
    return this.put('expenses', {
      projectId,
      category: 'travel',
      description: 'Taxi to the quay',
      receiptKeys: [await this.upload(photo, 'image/jpeg')],
      status: 'submitted',
      ...claim,
    });
  }

  async sign(sheet: Timesheet, role: SignatureRole, signerName = this.session.user.name) {
    return this.put('signatures', {
      timesheetId: sheet.id,
      contentHash: sheet.contentHash,
      role,
      signerName,
      imageKey: await this.upload(await drawSignature(signerName), 'image/png'),
    });
  }
}
