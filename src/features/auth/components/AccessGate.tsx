import type {PropsWithChildren} from 'react';
import {UnavailableScreen} from '../../../shared/components';
import {useAccount} from '../../../store';

export function AccessGate({children}: PropsWithChildren) {
  const {role, mustChangePassword} = useAccount();
  return role === 'none' || mustChangePassword ? <UnavailableScreen /> : children;
}
