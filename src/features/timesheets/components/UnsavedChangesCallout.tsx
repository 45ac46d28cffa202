import {useTranslation} from 'react-i18next';
import {Callout} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {selectFormDrafts, useAppSelector} from '../../../store';
import {getFormDraftKey} from '../builder/draftKey';

/** Links to the builder while it has unsaved values. Omit `id` for a new timesheet. */
export function UnsavedChangesCallout({id}: {id?: string}) {
  const {t} = useTranslation('timesheets');
  const navigation = useAppNavigation();
  const hasFormDraft = useAppSelector(state => getFormDraftKey(id) in selectFormDrafts(state));
  if (!hasFormDraft) {
    return null;
  }
  const openBuilder = () =>
    id ? navigation.navigate('TimesheetEditor', {id}) : navigation.navigate('Timesheet');
  return (
    <Callout
      tone="waiting"
      icon="pencil-outline"
      text={t(id ? 'builder.unsavedEdit' : 'builder.unsavedNew')}
      action={{label: t('builder.resume'), onPress: openBuilder}}
    />
  );
}
