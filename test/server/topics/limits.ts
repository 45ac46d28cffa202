import {once} from 'node:events';
import http from 'node:http';
import {gzipSync} from 'node:zlib';
import sharp from 'sharp';
import {newJpeg, newPdf, newPng, sha256} from '../../contract/support/files';
import {manager, owner} from '../../contract/support/firm';
import {newProject, newReport, newTimesheet, pathOf} from '../../contract/support/records';
import {attempt, errorAt, refusal} from '../../contract/support/refusals';
import {activeProject} from '../../contract/support/work';
import {cluster, queryDatabase} from '../support/cluster';

const MEGABYTE = 1024 * 1024;
const JSON_HEADERS = {'Content-Type': 'application/json'};

/** Sends `partialBody` and never ends the request, so only an early response can arrive. */
async function getEarlyStatus(method, path, headers, partialBody) {
  const request = http.request(cluster.processes[0].url + path, {
    method,
    headers: {Authorization: `Bearer ${manager.accessToken}`, ...headers},
  });
  request.write(partialBody);
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

const buildBlankPng = (width, height) =>
  sharp(Buffer.alloc(width * height), {raw: {width, height, channels: 1}})
    .toColourspace('b-w')
    .png()
    .toBuffer();

const truncateFile = async buildFile => (await buildFile()).subarray(0, -40);

describe('a request over a limit is refused before its body ends', () => {
  test('JSON of more than 5 MB', async () => {
    const headers = {...JSON_HEADERS, 'Content-Length': 5 * MEGABYTE + 1};

    expect(await getEarlyStatus('POST', '/batch', headers, '{')).toBe(413);
  });

  test('gzip that expands to more than 5 MB', async () => {
    const headers = {...JSON_HEADERS, 'Content-Encoding': 'gzip'};
    const body = gzipSync(Buffer.alloc(6 * MEGABYTE, ' '));

    expect(await getEarlyStatus('POST', '/batch', headers, body)).toBe(413);
  });

  test('an upload of 11 MB', async () => {
    const headers = {
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': 11 * MEGABYTE,
    };

    expect(await getEarlyStatus('POST', '/media', headers, '--x')).toBe(413);
  });
});

describe('limits', () => {
  test('a name has at most 200 characters', async () => {
    const project = await manager.save(newProject({name: 'x'.repeat(200)}));

    expect(await attempt(manager, project, {name: 'x'.repeat(201)})).toMatchObject(
      errorAt('name', /200/),
    );
  });

  test('a text has at most 5,000 characters', async () => {
    const report = await owner.save(
      newReport(await activeProject(), {description: 'x'.repeat(5000)}),
    );

    expect(await attempt(owner, report, {description: 'x'.repeat(5001)})).toMatchObject(
      errorAt('description', /5,000/),
    );
  });

  test('a million timesheet entries are refused without validating each', async () => {
    const entries = Array(1_000_000).fill(0);

    const {body} = await attempt(owner, newTimesheet(await activeProject(), {entries}));

    expect(body.fields).toEqual({entries: 'A timesheet has at most 620 entries.'});
  });

  test('a million batch calls are refused without validating each', async () => {
    const {body} = await owner.post('/batch', {calls: Array(1_000_000).fill(0)});

    expect(body.fields).toEqual({calls: 'The request is too large.'});
  });

  test('JSON of exactly 5 MB is accepted', async () => {
    const project = newProject();
    const body = JSON.stringify(project).padEnd(5 * MEGABYTE);

    const response = await manager.fetch(pathOf(project), {
      method: 'PUT',
      headers: JSON_HEADERS,
      body,
    });

    expect(response.status).toBe(200);
  });

  test('a file of exactly 10 MB is stored whole', async () => {
    const bytes = Buffer.concat([await newJpeg()], 10 * MEGABYTE);

    const {key} = (await owner.upload(bytes, 'image/jpeg')).body;

    expect(sha256((await owner.fetch(`/media/${key}`)).body)).toBe(sha256(bytes));
  });

  test('an image of exactly 25 megapixels is accepted and gets a thumbnail', async () => {
    const {key} = (await owner.upload(await buildBlankPng(5000, 5000), 'image/png')).body;

    const thumbnail = (await owner.fetch(`/media/${key}?size=thumb`)).body;

    expect(await sharp(thumbnail).metadata()).toMatchObject({width: 320, height: 320});
  });
});

describe('an invalid upload stores nothing', () => {
  test.each([
    [
      'an image over 25 megapixels',
      413,
      'file_too_large',
      'image/png',
      () => buildBlankPng(5001, 5000),
    ],
    ['a truncated JPEG', 422, 'file_damaged', 'image/jpeg', () => truncateFile(newJpeg)],
    ['a truncated PNG', 422, 'file_damaged', 'image/png', () => truncateFile(newPng)],
    ['a truncated PDF', 422, 'file_damaged', 'application/pdf', () => truncateFile(newPdf)],
    ['a PDF labelled as a JPEG', 415, 'file_type', 'image/jpeg', newPdf],
    ['a JPEG labelled as a GIF', 415, 'file_type', 'image/gif', newJpeg],
  ])('%s gets %d %s', async (_title, status, code, mediaType, buildFile) => {
    const bytes = await buildFile();

    expect(await owner.upload(bytes, mediaType)).toMatchObject(refusal(status, {code}));
    expect(
      await queryDatabase('select key from media where starts_with(key, $1)', [sha256(bytes)]),
    ).toEqual([]);
  });
});
