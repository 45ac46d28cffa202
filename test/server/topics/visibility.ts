import {canSee, ENTITIES} from '@leadline/domain';
import {admin, colleague, hire, manager, outsider, owner} from '../../contract/support/firm';
import {
  idsOf,
  march,
  newApplication,
  newDeletionRequest,
  newExpense,
  newReport,
} from '../../contract/support/records';
import {activeProject, timesheetAt} from '../../contract/support/work';

describe('the SQL filter of a list equals the domain’s `canSee`', () => {
  let users, projects;

  beforeAll(async () => {
    const formerAssignee = await hire('engineer');
    const project = await activeProject([owner, colleague, formerAssignee]);
    for (const author of [owner, formerAssignee, manager]) {
      await author.save(newReport(project, {date: march(1)}));
      await author.save(newReport(project, {date: march(2), status: 'submitted'}));
      await author.save(newExpense(project));
    }
    await formerAssignee.save(newApplication({projectId: project.id}));
    await formerAssignee.save(newDeletionRequest());
    await timesheetAt('approved', project);
    await manager.save(project, {assigneeIds: [owner.id, colleague.id]});
    users = [owner, colleague, outsider, formerAssignee, manager];
    projects = await admin.list('projects');
  });

  async function buildActor(user) {
    const {id, role} = (await user.get('/me')).user;
    const assignedProjects = projects.filter(project => project.assigneeIds.includes(id));
    return {id, role, projectIds: idsOf(assignedProjects)};
  }

  test.each(ENTITIES)('%s', async entity => {
    const allRecords = await admin.list(entity);

    for (const user of users) {
      const actor = await buildActor(user);
      const expected = allRecords.filter(record => canSee(actor, entity, record));
      expect(idsOf(await user.list(entity))).toEqual(idsOf(expected));
    }
  });
});
