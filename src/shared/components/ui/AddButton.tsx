import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import type {Action} from './types';

/** A list's header action. It reads "Add"; `label` is the accessible name, such as "Add project". */
export function AddButton({label, onPress}: Omit<Action, 'icon'>) {
  const {t} = useTranslation();
  return <Button icon="plus" label={t('add')} aria-label={label} onPress={onPress} />;
}
