import { requestCreateSchema } from '@daybench/rules/requests/requestSchemas';

export async function addSampleData({ services, firm, people, getInstant, writeAt }) {
  const { camille, helene, lucas } = people;
  const input = requestCreateSchema.parse({
    type: 'leave',
    start: getInstant(8, '09:00'),
    end: getInstant(10, '18:00'),
    reason: 'Family trip to Annecy',
    approverIds: [helene.id, camille.id],
  });
  const leave = await writeAt(getInstant(-1, '16:20'), () =>
    services.requests.createRequest(lucas, firm.id, input),
  );

  return [
    { name: 'approvals', person: 'helene', path: '/approvals', expectedText: 'Pending · step 1 of 2' },
    { name: 'request-detail', person: 'helene', path: `/requests/${leave.id}`, expectedText: leave.reason },
    { name: 'request-leave', person: 'lucas', path: '/requests/new?type=leave', expectedText: 'Leave type' },
  ];
}
