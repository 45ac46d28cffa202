import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {files} from '../../src/native/files';
import {transfers} from '../../src/native/transfers';
import {CACHE} from './support/disk';

const {fetchBlob, fetchBlobForm, cancelRequest} = NativeModules.ReactNativeBlobUtil;
const emit = (event, body) => DeviceEventEmitter.emit(`ReactNativeBlobUtil${event}`, body);

let controller, request, photo;
beforeEach(async () => {
  controller = new AbortController();
  request = {
    url: 'https://leadline.test/media',
    headers: {Authorization: 'Bearer t'},
    signal: controller.signal,
    onProgress: jest.fn(),
  };
  const uri = await files.writeTemporary('YWJj', 'base64', 'jpg');
  photo = {...request, uri, fileName: 'a.jpg', mimeType: 'image/jpeg'};
});

test('an upload sends a bare path, reports progress and resolves with a refusal', async () => {
  fetchBlobForm.mockImplementationOnce(
    async (_options, taskId, _method, _url, _head, _form, done) => {
      await Promise.resolve();
      emit('Progress-upload', {taskId, written: '50', total: '200'});
      emit('State', {taskId, status: 413});
      done(null, 'utf8', '{"code":"too_large"}');
    },
  );

  expect(await transfers.upload(photo)).toEqual({status: 413, body: '{"code":"too_large"}'});
  expect(request.onProgress.mock.calls).toEqual([[0.25]]);
  const data = `ReactNativeBlobUtil-file://${fileURLToPath(photo.uri)}`;
  expect(fetchBlobForm.mock.lastCall.slice(2, 6)).toEqual([
    'POST',
    request.url,
    request.headers,
    [{name: 'file', filename: 'a.jpg', type: 'image/jpeg', data}],
  ]);
});

test.each([
  ['no reply', ['The network connection was lost.'], 'connection was lost'],
  ['a reply without a status', [null, 'utf8', '{}'], 'without a status'],
])('an upload rejects on %s', async (_case, reply, message) => {
  fetchBlobForm.mockImplementationOnce((...call) => setImmediate(call.at(-1), ...reply));
  await expect(transfers.upload(photo)).rejects.toThrow(message);
});

test('an upload does not start once aborted, or without its file', async () => {
  controller.abort();
  await expect(transfers.upload(photo)).rejects.toThrow('aborted');
  await files.discardTemporary(photo.uri);
  await expect(transfers.upload(photo)).rejects.toThrow('a.jpg is missing');
  expect(fetchBlobForm).not.toHaveBeenCalled();
});

test('a download of unknown size saves an error reply too', async () => {
  fetchBlob.mockImplementationOnce(async ({path}, taskId, _method, _url, _head, _body, done) => {
    await fs.promises.writeFile(path, 'abc');
    emit('Progress', {taskId, written: '3', total: '-1'});
    done(null, 'path', path, {status: 404});
  });

  const {status, uri} = await transfers.download(request);

  expect([status, await files.readBase64(uri)]).toEqual([404, 'YWJj']);
  expect(request.onProgress.mock.calls).toEqual([[0]]);
});

test('an aborted download is cancelled and leaves no part of a file', async () => {
  const before = fs.readdirSync(CACHE);
  fetchBlob.mockImplementationOnce(async ({path}) => {
    await fs.promises.writeFile(path, 'a');
    controller.abort();
  });

  await expect(transfers.download(request)).rejects.toThrow('canceled');
  expect(cancelRequest).toHaveBeenCalledTimes(1);
  expect(fs.readdirSync(CACHE)).toEqual(before);
});
