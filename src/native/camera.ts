import {openSettings} from 'react-native-permissions';
import {getDefaultCameraDevice, VisionCamera} from 'react-native-vision-camera';
import type {Camera} from '../services/device';
import {Viewfinder} from './Viewfinder';

async function isAllowed(): Promise<boolean> {
  const status = VisionCamera.cameraPermissionStatus;
  // After one refusal Android still says `not-determined`, so the prompt's own answer counts.
  return status === 'not-determined'
    ? VisionCamera.requestCameraPermission()
    : status === 'authorized';
}

export const camera: Camera = {
  async requestAccess() {
    if (!(await isAllowed())) {
      return 'denied';
    }
    return (await getDefaultCameraDevice('back')) ? 'granted' : 'unavailable';
  },
  openSettings: () => openSettings(),
  Viewfinder,
};
