import {Row} from '../../../shared/components';
import {useCountedApplications} from '../../cards';
import {useCountedExpenses} from '../../expenses';
import {useCountedProjects} from '../../projects';
import {useCountedReports} from '../../reports';
import {useCountedTimesheets} from '../../timesheets';
import {CountTile} from './CountTile';

export function CountTiles() {
  const projects = useCountedProjects();
  const reports = useCountedReports();
  const expenses = useCountedExpenses();
  const timesheets = useCountedTimesheets();
  const applications = useCountedApplications();
  return (
    <Row wrap align="stretch">
      <CountTile route="Projects" icon="ferry" tone="action" count={projects.length} />
      <CountTile route="Reports" icon="notebook-outline" tone="neutral" count={reports.length} />
      <CountTile
        route="Expenses"
        icon="receipt-text-outline"
        tone="waiting"
        count={expenses.length}
      />
      <CountTile route="Timesheets" icon="draw-pen" tone="info" count={timesheets.length} />
      <CountTile
        route="Cards"
        icon="credit-card-outline"
        tone="done"
        count={applications.length}
        isFullWidth
      />
    </Row>
  );
}
