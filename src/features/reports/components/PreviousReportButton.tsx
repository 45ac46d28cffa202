import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../shared/components';
import {formatDay} from '../../../shared/utils';
import {useAppSelector} from '../../../store';
import type {ReportForm} from '../hooks/useReportForm';
import {buildFormValues} from '../reportForm';
import {selectPreviousReport} from '../selectors';

/** `conditions` is omitted: the weather of an earlier day is not a useful default. */
const COPIED_FIELDS = ['hours', 'description', 'workSummary', 'recommendations'] as const;

/** Fills the blank fields from the user's previous report. It never overwrites typed text. */
export function PreviousReportButton({form}: Pick<ReportForm, 'form'>) {
  const {t} = useTranslation('reports');
  const [projectId, date, description, workSummary] = useWatch({
    control: form.control,
    name: ['projectId', 'date', 'description', 'workSummary'],
  });
  const previousReport = useAppSelector(state => selectPreviousReport(state, {projectId, date}));
  if (!previousReport) {
    return null;
  }
  const previousValues = buildFormValues(previousReport);

  function copyPreviousValues() {
    for (const name of COPIED_FIELDS) {
      if (form.getValues(name).trim() === '') {
        form.setValue(name, previousValues[name], {shouldDirty: true});
        form.clearErrors(name);
      }
    }
  }

  // Disabled rather than hidden, so that the fields below do not move while the user types.
  return (
    <Button
      variant="outline"
      icon="content-copy"
      label={t('editor.startFromPrevious', {date: formatDay(previousReport.date)})}
      disabled={description.trim() !== '' && workSummary.trim() !== ''}
      onPress={copyPreviousValues}
    />
  );
}
