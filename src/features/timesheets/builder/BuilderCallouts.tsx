import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout, OldProjectsNote, RefusalCallout} from '../../../shared/components';
import {useRecord} from '../../../store';
import {useBuilder} from './useBuilder';

export function BuilderCallouts({projectId}: {projectId: string}) {
  const {t} = useTranslation(['timesheets', 'common']);
  const {id, wasRestored} = useBuilder();
  const status = useRecord('timesheets', id)?.status ?? 'draft';
  const projectIds = useMemo(() => [projectId], [projectId]);
  const isSigned = status !== 'draft' && status !== 'void';
  return (
    <>
      <RefusalCallout entity="timesheets" id={id} />
      {wasRestored && <Callout icon="history" text={t('common:form.restored')} />}
      {isSigned && <Callout tone="waiting" icon="draw-pen" text={t('builder.signedWarning')} />}
      <OldProjectsNote autoLoad projectIds={projectIds} />
    </>
  );
}
