import {useEffect, useMemo, useSyncExternalStore} from 'react';
import {SignInScreen} from '../features/auth';
import {useDevice} from '../shared/hooks/useDevice';
import {createLauncher, LauncherContext} from '../store';
import {ErrorBoundary} from './ErrorBoundary';
import {RootNavigator} from './navigation/RootNavigator';
import {Overlays} from './providers/Overlays';
import {WorkspaceProvider} from './providers/WorkspaceProvider';
import {Splash} from './Splash';
import {UnreadableScreen} from './UnreadableScreen';

export function Launch() {
  const device = useDevice();
  const launcher = useMemo(() => createLauncher(device), [device]);
  const phase = useSyncExternalStore(launcher.subscribe, launcher.getPhase);

  useEffect(() => {
    void launcher.start();
    return () => {
      void launcher.stop();
    };
  }, [launcher]);

  return (
    <LauncherContext value={launcher}>
      <ErrorBoundary>
        {phase.name === 'loading' && <Splash />}
        {phase.name === 'unreadable' && <UnreadableScreen onRetry={launcher.start} />}
        {phase.name === 'signedOut' && (
          <Overlays>
            <SignInScreen reason={phase.reason} />
          </Overlays>
        )}
        {phase.name === 'signedIn' && (
          <WorkspaceProvider workspace={phase.workspace}>
            <RootNavigator />
          </WorkspaceProvider>
        )}
      </ErrorBoundary>
    </LauncherContext>
  );
}
