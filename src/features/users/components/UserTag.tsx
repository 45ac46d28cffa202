import type {User} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {StatusTag} from '../../../shared/components';
import type {Tone} from '../../../theme';
import {getUserState, type UserState} from '../userList';

const STATE_TONES: Record<UserState, Tone> = {
  awaiting: 'waiting',
  active: 'info',
  deactivated: 'refused',
  erased: 'neutral',
};

interface UserTagProps {
  user: User;
}

/** Shows the role of an active user, and the account state of any other. */
export function UserTag({user}: UserTagProps) {
  const {t} = useTranslation(['users', 'app']);
  const state = getUserState(user);
  const label = state === 'active' ? t(`app:roles.${user.role}`) : t(`states.${state}`);
  return <StatusTag tone={STATE_TONES[state]} label={label} />;
}
