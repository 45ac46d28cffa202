import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import type {Action} from './types';

/** A record's header action. It reads "Edit"; `label` is the accessible name, such as "Edit project". */
export function EditButton({label, onPress}: Omit<Action, 'icon'>) {
  const {t} = useTranslation();
  return <Button variant="quiet" label={t('edit')} aria-label={label} onPress={onPress} />;
}
