import {canEditReport} from '@leadline/domain';
import {useState} from 'react';
import {UnavailableScreen} from '../../../shared/components';
import {useParams} from '../../../shared/navigation';
import {useActor, useRecord} from '../../../store';
import {ReportEditor} from '../components/ReportEditor';
import {ReportViewer} from '../components/ReportViewer';

export function ReportScreen() {
  const {id} = useParams<'Report'>();
  const actor = useActor();
  const report = useRecord('reports', id);
  const isEditable = report ? canEditReport(actor, report) : id === undefined;
  // If another device deletes the report during an edit, the editor stays open with its text.
  const [wasEditableOnMount] = useState(isEditable);

  if (report && !isEditable) {
    return <ReportViewer report={report} />;
  }
  if (isEditable || wasEditableOnMount) {
    return <ReportEditor key={id} report={report} />;
  }
  return <UnavailableScreen />;
}
