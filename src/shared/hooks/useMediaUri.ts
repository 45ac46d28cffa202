import {useCallback} from 'react';
import type {MediaSize} from '../../services/api';
import {useWorkspace} from '../../store';
import {useLoaded} from './useLoaded';

export function useMediaUri(key: string, size: MediaSize = 'full') {
  const {openFile} = useWorkspace();
  return useLoaded(useCallback(() => openFile(key, size), [openFile, key, size]));
}
