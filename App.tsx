import {Launch} from './src/app/Launch';
import {DeviceProviders} from './src/app/providers/DeviceProviders';
import type {Device} from './src/services/device';

interface AppProps {
  device: Device;
}

export function App({device}: AppProps) {
  return (
    <DeviceProviders device={device}>
      <Launch />
    </DeviceProviders>
  );
}
