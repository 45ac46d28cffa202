import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {NativeModules} from 'react-native';
import * as vision from 'react-native-vision-camera';
import {camera} from '../../src/native/camera';
import {photos} from '../../src/native/photos';

const {launchImageLibrary} = NativeModules.ImagePicker;
const {createResizedImage} = NativeModules.ImageResizer;

function pick(limit, reply) {
  launchImageLibrary.mockImplementation((_options, done) => done(reply));
  return photos.pick(limit);
}

test('the library gives no more photos than asked for, and none when cancelled', async () => {
  const assets = [{uri: 'file:///a.heic'}, {uri: 'file:///b.jpg'}];
  expect(await pick(1, {assets})).toEqual(['file:///a.heic']);
  expect(await pick(0, {assets})).toEqual([]);
  expect(await pick(5, {didCancel: true})).toEqual([]);
  expect(launchImageLibrary.mock.calls.map(([options]) => options.selectionLimit)).toEqual([1, 5]);
  await expect(pick(5, {errorCode: 'others'})).rejects.toThrow('others');
});

test('the resizer is asked for quality 70, no enlarging and no metadata', async () => {
  const resize = () => photos.resize('file:///a.heic', {maxEdge: 1600, quality: 0.7});
  createResizedImage.mockResolvedValueOnce({path: '/cache/b.JPEG', uri: 'file:///cache/b.JPEG'});

  expect(await resize()).toBe('file:///cache/b.JPEG');
  expect(createResizedImage).toHaveBeenCalledWith(
    'file:///a.heic',
    1600,
    1600,
    'JPEG',
    70,
    'contain',
    true,
    0,
    null,
    false,
  );

  createResizedImage.mockRejectedValueOnce(new Error('Unable to load source image from path'));
  await expect(resize()).rejects.toThrow('Unable to load');
});

test.each([
  {status: 'not-determined', answer: true, device: {}, access: 'granted'},
  {status: 'not-determined', answer: false, device: {}, access: 'denied'},
  {status: 'denied', device: {}, access: 'denied'},
  {status: 'restricted', device: {}, access: 'denied'},
  {status: 'authorized', device: {}, access: 'granted'},
  {status: 'authorized', access: 'unavailable'},
])('a camera that is $status can be $access', async ({status, answer, device, access}) => {
  const prompt = vision.VisionCamera.requestCameraPermission.mockResolvedValue(answer);
  vision.VisionCamera.cameraPermissionStatus = status;
  vision.getDefaultCameraDevice.mockResolvedValue(device);

  expect(await camera.requestAccess()).toBe(access);
  expect(prompt).toHaveBeenCalledTimes(answer === undefined ? 0 : 1);
});

test("the settings link opens the app's own page", async () => {
  await camera.openSettings();
  expect(NativeModules.RNPermissions.openSettings).toHaveBeenCalledWith('application');
});

test('the viewfinder waits for its camera, and outlives a torch that refuses', async () => {
  const setTorchMode = jest.fn().mockRejectedValue(new Error('Camera is not active.'));
  vision.Camera.mockImplementation(({ref}) => {
    ref.current = {controller: {setTorchMode}};
  });
  vision.usePhotoOutput.mockReturnValue({capturePhotoToFile: async () => ({filePath: '/t/a.jpg'})});
  const props = {ref: createRef(), onReady: jest.fn(), onError: jest.fn()};

  const view = render(<camera.Viewfinder {...props} isActive isTorchOn />);
  expect(vision.Camera).not.toHaveBeenCalled();

  vision.useCameraDevice.mockReturnValue({hasTorch: true});
  view.rerender(<camera.Viewfinder {...props} isActive isTorchOn />);
  expect(props.onReady).not.toHaveBeenCalled();

  await act(async () => vision.Camera.mock.lastCall[0].onStarted());
  expect(props.onReady).toHaveBeenCalledWith({hasTorch: true});
  expect(setTorchMode.mock.calls).toEqual([['on']]);
  expect(props.onError).not.toHaveBeenCalled();
  expect(await props.ref.current.capture()).toBe('file:///t/a.jpg');
});

test('a photo takes the orientation of the screen, not of the accelerometer', () => {
  vision.useCameraDevice.mockReturnValue({});
  render(<camera.Viewfinder isActive />);
  expect(vision.Camera.mock.lastCall[0].orientationSource).toBe('interface');
});
