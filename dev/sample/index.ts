import {planCardApplications} from './cards';
import {planExpenses} from './expenses';
import {planProjects} from './projects';
import {planReports} from './reports';
import {Story} from './story';
import {planTimesheets} from './timesheets';

/** The last months of a survey firm, up to yesterday. */
export function sampleStory(): Story {
  const story = new Story();
  const projectIds = planProjects(story);
  planTimesheets(story, projectIds, planReports(story, projectIds));
  planExpenses(story, projectIds);
  planCardApplications(story, projectIds);
  story.thread('deletion-requests').write(['joel', 1, '12:30'], {status: 'open'});
  return story;
}
