import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import type {Device} from '../../services/device';
import {DeviceContext} from '../../shared/hooks/useDevice';
import {i18n} from '../../shared/i18n';
import {SchemeProvider} from '../../theme';

interface DeviceProvidersProps {
  device: Device;
  children: ReactNode;
}

export function DeviceProviders({device, children}: DeviceProvidersProps) {
  return (
    <DeviceContext value={device}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <SchemeProvider>{children}</SchemeProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </DeviceContext>
  );
}
