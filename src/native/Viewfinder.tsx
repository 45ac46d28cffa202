import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef, useCameraDevice, usePhotoOutput} from 'react-native-vision-camera';
import type {ViewfinderProps} from '../services/device';
import {toUri} from './support/fileUri';

export function Viewfinder({ref, isActive, isTorchOn, onReady, onError}: ViewfinderProps) {
  const camera = useRef<CameraRef>(null);
  const device = useCameraDevice('back');
  const output = usePhotoOutput({containerFormat: 'jpeg'});
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({
    capture: async () => toUri((await output.capturePhotoToFile({}, {})).filePath),
  }));

  // Android refuses a torch command when the camera is stopped or has no torch. Through the
  // `torchMode` prop, that would reach `onError` as if the camera had failed.
  useEffect(() => {
    if (isRunning) {
      camera.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
    }
  }, [isRunning, isTorchOn]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // The default is the accelerometer, which has no orientation while the phone is held flat.
      orientationSource="interface"
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      onStarted={() => {
        setIsRunning(true);
        onReady({hasTorch: device.hasTorch});
      }}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
