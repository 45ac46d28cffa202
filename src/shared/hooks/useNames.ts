import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useTable} from '../../store';

export type GetUserName = (userId: string) => string;

/** Gives a person's name by their id. */
export function useNames() {
  const {t} = useTranslation('app');
  const users = useTable('users');
  return useCallback((id: string) => users[id]?.name ?? t('unknownPerson'), [users, t]);
}
