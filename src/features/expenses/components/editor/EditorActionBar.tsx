import {useTranslation} from 'react-i18next';
import {ActionBar, Button} from '../../../../shared/components';
import {useIsJustFocused} from '../../../../shared/hooks/useIsJustFocused';
import type {TargetStatus} from '../../hooks/useExpenseEditor';

interface EditorActionBarProps {
  isRejected: boolean;
  isAddingPhotos: boolean;
  onSave(status: TargetStatus): Promise<unknown>;
}

export function EditorActionBar({isRejected, isAddingPhotos, onSave}: EditorActionBarProps) {
  const {t} = useTranslation(['expenses', 'common']);
  // Submit appears at the position of the camera's Done button.
  const isJustFocused = useIsJustFocused();
  return (
    <ActionBar note={isAddingPhotos ? t('receipts.adding') : undefined}>
      <Button
        variant="outline"
        label={t(isRejected ? 'common:save' : 'editor.saveDraft')}
        disabled={isAddingPhotos}
        onPress={() => onSave('draft')}
      />
      <Button
        label={t(isRejected ? 'editor.resubmit' : 'editor.submit')}
        disabled={isAddingPhotos || isJustFocused}
        onPress={() => onSave('submitted')}
      />
    </ActionBar>
  );
}
