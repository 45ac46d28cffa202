import {screen} from '@testing-library/react-native';
import {fakeJpeg, fakePng} from '../fakeDevice';
import {anExpense, aReport, aTimesheet} from '../support/firm';
import {advanceTime, confirmDialog, pressText, syncPhone} from '../support/interactions';
import {buildSignature, setRole} from '../support/remoteEdits';
import {
  firm,
  openAttentionList,
  phone,
  queueExpenseWithPhoto,
  queueOffline,
  queueReport,
} from './sync.support';

describe('a conflict notice', () => {
  async function openReportNotice(keptFields = {}) {
    await queueReport({description: 'Written on the phone'});
    const keptReport = aReport({id: 'kept', description: 'Written on the tablet', ...keptFields});
    await firm.api.as('amira').put('reports', keptReport);
    await openAttentionList();
    await pressText('Daily report, 1 Mar 2025');
  }

  test('reapplies the losing text to the kept report', async () => {
    await openReportNotice();
    await pressText('Use my version');
    await confirmDialog('Replace');
    expect(Object.values(firm.api.tables.reports)).toMatchObject([
      {id: 'kept', description: 'Written on the phone'},
    ]);
  });

  test('only offers copying when the kept report is submitted', async () => {
    await openReportNotice({status: 'submitted'});
    expect(screen.getByText('Written on the phone')).toHaveProp('selectable', true);
    expect(screen.queryByText(/^(Use my version|Keep both texts)$/)).toBeNull();
  });

  test('asks before Dismiss deletes the only copy of a text', async () => {
    await openReportNotice();
    await pressText('Dismiss');
    expect(screen.getByText('Dismiss and delete your version?')).toBeOnTheScreen();
  });

  test('offers Save as new once the kept report has another date', async () => {
    await openReportNotice();
    await firm.api.as('amira').put('reports', {id: 'kept', date: '2025-02-28'});
    await syncPhone(phone);

    await pressText('Save as new');

    expect(Object.values(firm.api.tables.reports)).toMatchObject([
      {date: '2025-02-28', description: 'Written on the tablet'},
      {date: '2025-03-01', description: 'Written on the phone'},
    ]);
  });

  test('asks before Dismiss deletes a replaced text', async () => {
    const {updatedAt} = await firm.api.as('amira').put('reports', aReport());
    await queueReport({hours: 9});
    await firm.api.as('amira').put('reports', {id: 'report', hours: 6, updatedAt});
    await advanceTime(1000);
    await openAttentionList();
    await pressText('Daily report, 1 Mar 2025');

    await pressText('Dismiss');

    expect(screen.getByText('Dismiss the replaced version?')).toBeOnTheScreen();
  });

  test('opens the receipts of the losing version', async () => {
    await firm.api.as('amira').put('expenses', anExpense());
    await queueExpenseWithPhoto();
    await firm.api.as('amira').delete('expenses', 'expense');
    await openAttentionList();
    await pressText('Expense, EUR 12.50');

    await pressText('View the receipts');

    const {uri} = screen.getByLabelText('Receipt 1 of 1').props.source;
    expect(phone.bytesAt(uri)).toEqual(fakeJpeg('receipt'));
  });

  test('hides a colleague’s expense from a former manager', async () => {
    await firm.api.as('amira').put('expenses', anExpense({status: 'submitted'}));
    const approval = {id: 'expense', status: 'approved'};
    await queueOffline(firm.tom, workspace => workspace.save('expenses', approval));
    await firm.api
      .as('priya')
      .put('expenses', {id: 'expense', status: 'rejected', rejectReason: 'Personal'});
    await openAttentionList();
    await setRole(firm.api, 'tom', 'engineer');
    await syncPhone(phone);

    await pressText('Expense, EUR 12.50');

    expect(screen.getByText(/details are no longer shown/)).toBeOnTheScreen();
    expect(screen.queryByText('Launch to the anchorage')).toBeNull();
  });

  test('asks before Dismiss deletes a signed copy', async () => {
    const sheet = await firm.api.as('amira').put('timesheets', aTimesheet());
    await queueOffline(firm.amira, async workspace => {
      const imageKey = await workspace.keepFile(phone.addTemporary(fakePng('signature')), 'png');
      const signature = buildSignature(sheet, {id: 'signature', role: 'prepared_by', imageKey});
      await workspace.save('signatures', signature);
    });
    await firm.api.as('tom').put('timesheets', {id: 'sheet', workSummary: 'Edited ashore'});
    await openAttentionList();
    await pressText('Preparer’s signature');
    await pressText('Dismiss');
    expect(screen.getByText('Dismiss and delete the signed copy?')).toBeOnTheScreen();
  });
});
