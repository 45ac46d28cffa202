import {sumHours} from '@leadline/domain';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, List, Row, Stack, Stat} from '../../../shared/components';
import {selectIsFirstLoad, useAppSelector, useRecords, useWorkspace} from '../../../store';
import {sortReports} from '../reportList';
import {ReportRow} from './ReportRow';

interface ProjectReportsProps {
  projectId: string;
  header: ReactNode;
}

export function ProjectReports({projectId, header}: ProjectReportsProps) {
  const {t} = useTranslation('reports');
  const {syncNow} = useWorkspace();
  const isFirstLoad = useAppSelector(selectIsFirstLoad);
  const allReports = useRecords('reports');
  const reports = useMemo(
    () => sortReports(allReports.filter(report => report.projectId === projectId)),
    [allReports, projectId],
  );
  const submittedReports = reports.filter(report => report.status === 'submitted');

  return (
    <List
      items={reports}
      renderItem={report => <ReportRow report={report} />}
      isLoading={isFirstLoad}
      onRefresh={syncNow}
      empty={{icon: 'notebook-outline', title: t('list.empty'), text: t('list.emptyText')}}
      header={
        <Stack>
          {header}
          {submittedReports.length > 0 && (
            <Card>
              <Row wrap gap="xxl">
                <Stat label={t('list.submittedCount')} value={String(submittedReports.length)} />
                <Stat label={t('list.submittedHours')} value={String(sumHours(submittedReports))} />
              </Row>
            </Card>
          )}
        </Stack>
      }
    />
  );
}
