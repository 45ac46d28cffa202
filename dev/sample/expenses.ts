import {CLAIMS} from './claims';
import {drawReceipt, totalOf} from './drawReceipt';
import type {ProjectIds} from './projects';
import {dateDaysAgo, type Story} from './story';

export function planExpenses(story: Story, projectIds: ProjectIds): void {
  CLAIMS.forEach((claim, index) => {
    const {description, receipts, paidWith, rejected, approvedBy} = claim;
    const [claimant, project, daysAgo, category, currency] = claim.spent;
    const date = dateDaysAgo(daysAgo);
    const minute = 10 + ((index * 13) % 50);
    let day = claim.sentDaysAgo ?? daysAgo;

    const expense = story
      .thread('expenses')
      .write([claimant, day, `21:${minute}`], async writer => {
        const receiptKeys = [];
        for (const receipt of receipts) {
          receiptKeys.push(await writer.upload(await drawReceipt(receipt, date, currency)));
        }
        return {
          projectId: projectIds[project],
          projectVersion: 1,
          date,
          category,
          amount: totalOf(receipts, currency),
          currency,
          description,
          paidWith,
          receiptKeys,
          status: claim.isDraft ? 'draft' : 'submitted',
        };
      });
    if (rejected) {
      const [reviewer, rejectReason] = rejected;
      day -= 1;
      expense.write([reviewer, day, `09:${minute}`], {status: 'rejected', rejectReason});
    }
    if (rejected && approvedBy) {
      expense.write([claimant, day, `18:${minute}`], {status: 'submitted'});
    }
    if (approvedBy) {
      expense.write([approvedBy, day - 1, `09:${minute}`], {status: 'approved'});
    }
  });
}
