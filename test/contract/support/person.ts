import {formWith, newJpeg, newPdf, newPng} from './files';
import {entityOf, pathOf} from './records';

let fetchFromApi;

export function connectTo(fetchPath) {
  fetchFromApi = fetchPath;
}

function succeeded({status, body}) {
  expect({status, body}).toMatchObject({status: 200});
  return body;
}

/** A write as the app sends it: the whole record, with the version that it started from. */
export const writeOf = (record, changes = {}) => ({
  method: 'PUT',
  path: pathOf(record),
  body: {...record, baseVersion: record.version, updatedAt: new Date().toISOString(), ...changes},
});

/** Someone who uses the API over HTTP and knows nothing else about it. */
export class Person {
  id;
  name;
  email;
  password;
  accessToken;
  refreshToken;

  async fetch(path, init = {}) {
    const authorization = this.accessToken && {Authorization: `Bearer ${this.accessToken}`};
    const reply = await fetchFromApi(path, {...init, headers: {...authorization, ...init.headers}});
    const type = reply.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = type.includes('json') && bytes.length > 0;
    return {status: reply.status, type, body: isJson ? JSON.parse(bytes.toString()) : bytes};
  }

  send({method, path, body, idempotencyKey}) {
    const headers = {
      ...(body !== undefined && {'Content-Type': 'application/json'}),
      ...(idempotencyKey && {'Idempotency-Key': idempotencyKey}),
    };
    return this.fetch(path, {method, headers, body: JSON.stringify(body)});
  }

  post(path, body?) {
    return this.send({method: 'POST', path, body});
  }

  async get(path) {
    return succeeded(await this.fetch(path));
  }

  async batch(calls) {
    return succeeded(await this.post('/batch', {calls})).replies;
  }

  async signIn(email = this.email, password = this.password) {
    const {user, ...tokens} = succeeded(await this.post('/auth/login', {email, password}));
    return Object.assign(this, tokens, {id: user.id, name: user.name, email, password});
  }

  onAnotherDevice() {
    return new Person().signIn(this.email, this.password);
  }

  async changePassword(newPassword) {
    const reply = await this.post('/auth/password', {currentPassword: this.password, newPassword});
    expect(reply.status).toBe(204);
    this.password = newPassword;
  }

  async save(record, changes?) {
    return succeeded(await this.send(writeOf(record, changes)));
  }

  delete(record) {
    return this.send({method: 'DELETE', path: pathOf(record)});
  }

  /** Every page, joined. */
  async pull(entity, query = {}) {
    const page = await this.get(`/${entity}?${new URLSearchParams(query)}`);
    if (!page.more) {
      return page;
    }
    const rest = await this.pull(entity, {...query, since: page.cursor});
    return {
      ...rest,
      records: [...page.records, ...rest.records],
      removed: [...page.removed, ...rest.removed],
    };
  }

  async list(entity, query?) {
    return (await this.pull(entity, query)).records;
  }

  /** The record as this person's list has it now, if it does. */
  async find({id, projectId}) {
    const records = await this.list(entityOf(id), projectId ? {projectId} : {});
    return records.find(record => record.id === id);
  }

  async history(record) {
    return (await this.get(`${pathOf(record)}/history`)).entries;
  }

  upload(bytes, type) {
    return this.fetch('/media', {method: 'POST', body: formWith(bytes, type)});
  }

  async uploadReceipt() {
    return succeeded(await this.upload(await newJpeg(), 'image/jpeg')).key;
  }

  async uploadDrawing() {
    return succeeded(await this.upload(await newPng(), 'image/png')).key;
  }

  async uploadPdf() {
    return succeeded(await this.upload(await newPdf(), 'application/pdf')).key;
  }
}
