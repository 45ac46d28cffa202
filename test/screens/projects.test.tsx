import {fireEvent, screen} from '@testing-library/react-native';
import {tap} from '../setup/tap';
import {aReport, createFirm} from '../support/firm';
import {fillForm, flushPromises, pressText, setConnected, syncPhone} from '../support/interactions';
import {launchAppAs} from '../support/renderApp';

const CABLE_PROJECT = {
  id: 'cable',
  code: 'MS-020',
  name: 'Export cable route',
  client: 'Noordkust Wind',
  startDate: '2025-06-01',
};

let firm;

beforeEach(async () => {
  firm = await createFirm();
  await firm.api.as('tom').put('projects', CABLE_PROJECT);
});

const updateHarbour = fields => firm.api.as('priya').put('projects', {id: 'harbour', ...fields});

const listVisibleCodes = () => screen.queryAllByText(/^MS-\d+$/).map(text => text.props.children);

async function openProjects(user) {
  const phone = await launchAppAs(firm.api, user);
  await pressText('Projects');
  return phone;
}

async function openHarbour(user) {
  const phone = await openProjects(user);
  await pressText('MS-014');
  return phone;
}

describe('the project list', () => {
  test('shows an engineer only assigned projects', async () => {
    await openProjects(firm.amira);
    expect(listVisibleCodes()).toEqual(['MS-014']);
  });

  test('filters by status', async () => {
    await openProjects(firm.tom);
    fireEvent.press(screen.getByRole('radio', {name: 'Planned'}));
    expect(listVisibleCodes()).toEqual(['MS-020']);
  });

  test('ignores letter case and spacing in a search', async () => {
    await openProjects(firm.tom);
    fillForm({'Search by code, name or client': ' ms-020  CABLE '});
    expect(listVisibleCodes()).toEqual(['MS-020']);
  });
});

describe('the project editor', () => {
  test('preserves a field that another manager changed while the form was open', async () => {
    const phone = await openHarbour(firm.tom);
    await pressText('Edit');
    await updateHarbour({status: 'on_hold'});
    await syncPhone(phone);
    fillForm({Client: 'Harbour Board'});
    await pressText('Save');

    expect(firm.api.tables.projects.harbour).toMatchObject({
      status: 'on_hold',
      client: 'Harbour Board',
    });
  });

  test('completes a project only after confirmation', async () => {
    await openHarbour(firm.tom);
    await pressText('Edit');
    await tap('Status: Active');
    fireEvent(screen.getAllByLabelText('Status').at(-1), 'valueChange', 'completed');
    await pressText('Done');
    await pressText('Save');
    expect(firm.api.tables.projects.harbour.status).toBe('active');

    await pressText('Complete project');
    await screen.findByText('Project saved');
    await flushPromises();
    expect(firm.api.tables.projects.harbour.status).toBe('completed');
  });

  describe('when the code was taken while offline', () => {
    beforeEach(async () => {
      const phone = await openProjects(firm.tom);
      await setConnected(phone, false);
      await tap('Add project');
      fillForm({Code: 'ms-030', Name: 'Berth 9 check', Client: 'Harbour Board'});
      await pressText('Save');
      await updateHarbour({code: 'MS-030'});
      await setConnected(phone, true);
      await pressText('Berth 9 check');
      await pressText('Edit');
    });

    test('shows the refusal at the code field', () => {
      expect(screen.getByLabelText('Code')).toHaveProp(
        'accessibilityHint',
        'Another project has this code.',
      );
    });

    test('sends the project with a new code', async () => {
      fillForm({Code: 'MS-031'});
      await pressText('Save');

      expect(Object.values(firm.api.tables.projects)).toContainEqual(
        expect.objectContaining({code: 'MS-031', name: 'Berth 9 check'}),
      );
    });
  });
});

describe('the project detail', () => {
  test('lists the assignees', async () => {
    await openHarbour(firm.tom);
    expect(screen.getAllByText(/^(Amira Haddad|Joel Santos)$/)).toHaveLength(2);
  });

  test('shows each status change with its author', async () => {
    await updateHarbour({status: 'on_hold'});
    await openHarbour(firm.amira);

    expect(screen.getByText('Active → On hold')).toBeOnTheScreen();
    expect(screen.getByText(/^Priya Nair · /)).toBeOnTheScreen();
  });

  test('offers a timesheet on a completed project', async () => {
    await updateHarbour({status: 'completed'});
    await openHarbour(firm.amira);
    await pressText('Timesheets');

    expect(screen.getByText('Add timesheet')).toBeOnTheScreen();
  });

  test('loads the records of a long-closed project', async () => {
    let fixedTime = Date.parse('2025-03-02T08:00:00Z');
    firm = await createFirm({now: () => fixedTime ?? Date.now()});
    await firm.api.as('amira').put('reports', aReport({status: 'submitted'}));
    await updateHarbour({status: 'completed'});
    fixedTime = undefined;
    const phone = await openProjects(firm.tom);
    await setConnected(phone, false);
    await pressText('MS-014');
    await pressText('Reports');
    expect(screen.getByText(/closed over 90 days ago are not included/)).toBeOnTheScreen();

    await setConnected(phone, true);
    expect(await screen.findByText(aReport().workSummary)).toBeOnTheScreen();
  });
});
