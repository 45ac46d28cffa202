import type {Report} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Callout, Card, FactList, FactRow} from '../../../shared/components';
import {useRunAction} from '../../../shared/hooks/useRunAction';
import {useConfirmDiscard} from '../../../shared/hooks/useConfirmDiscard';
import {useAppSelector, useWorkspace} from '../../../store';
import {listChangedFields} from '../reportForm';
import {getFormDraftKey, selectUnsavedValues} from '../selectors';

interface UnsavedChangesProps {
  report: Report;
}

/** Text that was typed on this device into a report that another device then submitted. */
export function UnsavedChanges({report}: UnsavedChangesProps) {
  const {t} = useTranslation(['reports', 'common']);
  const {dropFormDraft} = useWorkspace();
  const runAction = useRunAction();
  const values = useAppSelector(state => selectUnsavedValues(state, report.id));
  const confirmDiscard = useConfirmDiscard(() =>
    runAction(() => dropFormDraft(getFormDraftKey(report.id))),
  );
  const changedFields = values ? listChangedFields(values, report) : [];
  if (!values || changedFields.length === 0) {
    return null;
  }
  return (
    <Card>
      <Callout
        tone="waiting"
        icon="history"
        title={t('unsaved.title')}
        text={t('unsaved.text')}
        action={{label: t('common:form.discardChanges'), onPress: confirmDiscard}}
      />
      <FactList>
        {changedFields.map(name => (
          <FactRow key={name} stacked label={t(`fields.${name}`)} value={values[name]} />
        ))}
      </FactList>
    </Card>
  );
}
