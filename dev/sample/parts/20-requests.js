import { requestCreateSchema } from '@daybench/rules/requests/requestSchemas';
import { getZonedDate } from '@daybench/rules/time';
import { drawReceipt } from '../drawReceipt.js';
import { uploadFile } from '../uploadFile.js';
import { SAMPLE_TIME_ZONE } from '../sampleCompanies.js';

const createItem = (category, amountCents, description) => ({ category, amountCents, description });
const TRIP_ITEMS = [
  createItem('travel', 12_800, 'Train Lyon to Paris'),
  createItem('lodging', 14_250, 'Hotel, one night'),
  createItem('meals', 3690, 'Dinner'),
];

function addRules({ services, firm, people: { camille, helene, lucas, yating } }, year) {
  const expenseSteps = [helene, yating].map(({ id }) => ({ kind: 'member', userId: id }));
  services.approverRules.saveRule(camille, firm.id, 'expense', expenseSteps);
  services.approverRules.saveRule(camille, firm.id, 'correction', [{ kind: 'member', userId: camille.id }]);
  const annualLeave = { year, subtype: 'annual' };
  services.allowances.saveAllowance(camille, firm.id, { ...annualLeave, userId: null, days: 25 });
  services.allowances.saveAllowance(camille, firm.id, {
    year,
    subtype: 'compensatory',
    userId: lucas.id,
    days: 8,
  });
  services.allowances.addAdjustment(camille, firm.id, lucas.id, {
    ...annualLeave,
    days: 3.5,
    reason: 'Carried over from last year',
  });
}

function createRequestWriter({ services, firm, getInstant, writeAt }) {
  const submit = (requester, dayOffset, input) =>
    writeAt(getInstant(dayOffset, '10:20'), () =>
      services.requests.createRequest(requester, firm.id, requestCreateSchema.parse(input)),
    );
  const decide = (request, step, ...decision) =>
    services.approvals.decideRequest(services.users.getUser(step.approverId), request.id, ...decision);

  async function submitApproved(requester, dayOffset, input, approvedAt = getInstant(dayOffset, '15:05')) {
    const request = await submit(requester, dayOffset, input);
    await writeAt(approvedAt, () => request.steps.forEach((step) => decide(request, step, 'approved')));
    return request;
  }

  async function submitRejected(requester, dayOffset, input, comment) {
    const request = await submit(requester, dayOffset, input);
    return writeAt(getInstant(dayOffset, '14:40'), () =>
      decide(request, request.steps[0], 'rejected', comment),
    );
  }

  return { submit, submitApproved, submitRejected };
}

async function addTimeRequests(sample) {
  const { getInstant } = sample;
  const { amina, camille, helene, lucas, oliver, wei } = sample.people;
  const { submit, submitApproved, submitRejected } = createRequestWriter(sample);
  const approverIds = [helene.id, camille.id];
  const toLeave = (firstOffset, lastOffset, reason, subtype) => ({
    type: 'leave',
    subtype,
    reason,
    approverIds,
    start: getInstant(firstOffset, '09:00'),
    end: getInstant(lastOffset, '18:00'),
  });
  const toOvertime = (dayOffset, endTime, reason) => ({
    type: 'overtime',
    reason,
    approverIds: [camille.id],
    start: getInstant(dayOffset, '18:00'),
    end: getInstant(dayOffset, endTime),
  });

  await submitApproved(lucas, -25, toLeave(-17, -15, 'Moving house'));
  await submitApproved(wei, -7, toLeave(-8, -8, 'Flu', 'sick'));
  await submitApproved(amina, -6, toLeave(7, 9, 'Visiting family in Dakar'));
  await submitApproved(oliver, -3, toOvertime(-4, '20:30', 'Showroom opening'));
  await submit(oliver, -1, toOvertime(-2, '19:30', 'Finishing the lobby at Hôtel du Parc'));
  const rejectedLeave = await submitRejected(
    lucas,
    -4,
    toLeave(3, 4, 'Long weekend'),
    'We present to Maison Verrier then. Could you go a week later?',
  );
  await submit(lucas, -1, {
    type: 'correction',
    subtype: 'out',
    start: getInstant(-2, '18:10'),
    reason: 'My phone had no battery left',
  });
  const pendingLeave = await submit(lucas, -1, toLeave(8, 10, 'Family trip to Annecy'));
  return { pendingLeave, rejectedLeave };
}

async function addExpenses(sample) {
  const { context, services, now, getInstant, writeAt } = sample;
  const { amina, camille, lucas, oliver, wei } = sample.people;
  const { submit, submitApproved } = createRequestWriter(sample);
  const toExpense = (reason, ...items) => ({ type: 'expense', reason, items });

  const supplies = await submitApproved(
    oliver,
    -3,
    toExpense('Parts for the hotel site', createItem('supplies', 6435, 'Cable and connectors')),
  );
  await writeAt(getInstant(-1, '11:00'), () => services.expenses.markReimbursed(camille, supplies.id));
  const visitItems = [createItem('meals', 8620, 'Lunch for three'), createItem('travel', 2400, 'Taxi')];
  await submitApproved(wei, -1, toExpense('Supplier visit', ...visitItems), now);

  const receipt = await drawReceipt('Voyages Bellecour', TRIP_ITEMS);
  const receiptId = await uploadFile(context, amina, 'receipt.jpg', receipt);
  const pendingExpense = await submit(amina, -1, {
    ...toExpense('Trade fair in Paris', ...TRIP_ITEMS),
    attachments: [receiptId],
  });
  const draftItems = [
    createItem('supplies', 1890, 'Foam board'),
    createItem('equipment', 4200, 'LED samples'),
  ];
  const draft = await submit(lucas, -1, {
    ...toExpense('Model for the showroom', ...draftItems),
    status: 'draft',
  });
  return { pendingExpense, draft };
}

export async function addSampleData(sample) {
  const year = Number(getZonedDate(sample.now, SAMPLE_TIME_ZONE).slice(0, 4));
  await sample.writeAt(sample.getInstant(-26, '09:30'), () => addRules(sample, year));
  const { pendingExpense, draft } = await addExpenses(sample);
  const { pendingLeave, rejectedLeave } = await addTimeRequests(sample);

  return [
    ['center', 'helene', '/approvals', 'Pending · step 1 of 2'],
    ['center-all', 'camille', '/approvals?view=all', 'All types'],
    ['detail-leave', 'helene', `/requests/${pendingLeave.id}`, 'Also away on these dates'],
    ['detail-expense', 'camille', `/requests/${pendingExpense.id}`, pendingExpense.reason],
    ['detail-rejected', 'lucas', `/requests/${rejectedLeave.id}`, 'Not reached'],
    ['form-leave', 'lucas', '/requests/new?type=leave', 'after this request'],
    ['form-overtime', 'yating', '/requests/new?type=overtime', '1 hour'],
    ['form-expense', 'lucas', `/requests/new?type=expense&sourceId=${draft.id}`, '€60.90'],
    ['form-correction', 'amina', '/requests/new?type=correction', 'Forgotten punch'],
    ['admin-approvers', 'camille', '/admin/approvers', 'The requester picks'],
    ['admin-expenses', 'camille', '/admin/expenses', 'Export workbook'],
    ['admin-allowances', 'camille', '/admin/allowances', 'Yearly allowance for everyone'],
    ['admin-allowances-member', 'camille', `/admin/allowances/${sample.people.lucas.id}`, 'Carried over'],
  ].map(([name, person, path, expectedText]) => ({ name: `request-${name}`, person, path, expectedText }));
}
