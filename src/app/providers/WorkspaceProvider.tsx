import {useEffect, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {WorkspaceContext, type Workspace} from '../../store';
import {Overlays} from './Overlays';

interface WorkspaceProviderProps {
  workspace: Workspace;
  children: ReactNode;
}

export function WorkspaceProvider({workspace, children}: WorkspaceProviderProps) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void workspace.syncNow();
      }
    });
    return () => subscription.remove();
  }, [workspace]);

  return (
    <WorkspaceContext value={workspace}>
      <Provider store={workspace.store}>
        <Overlays>{children}</Overlays>
      </Provider>
    </WorkspaceContext>
  );
}
