import { taskCreateSchema } from '@daybench/rules/tasks/taskSchemas';

const LOBBY_TASK = {
  creator: 'helene',
  assignee: 'lucas',
  title: 'Draw the hotel lobby lighting plan',
  description: 'The client wants warm light over the reception desk, and no fittings on the listed ceiling.',
  dueDayOffset: 3,
  checklist: [
    { text: 'Measure the lobby' },
    { text: 'Choose the pendants' },
    { text: 'Run the lux calculation' },
  ],
};

const OTHER_TASKS = [
  { creator: 'amina', assignee: 'lucas', title: 'Send the showroom renders to the client', dueDayOffset: -1 },
  { creator: 'lucas', assignee: 'wei', title: '确认深圳工厂的样品交期', dueDayOffset: 2, status: 'doing' },
  { creator: 'lucas', assignee: 'lucas', title: 'Update the fittings library' },
  {
    creator: 'helene',
    assignee: 'lucas',
    title: 'Relire le devis du musée',
    dueDayOffset: -2,
    status: 'done',
  },
  { creator: 'camille', assignee: 'camille', title: 'Renew the workshop insurance', dueDayOffset: -1 },
  { creator: 'yating', assignee: 'camille', title: 'Check last month’s payroll figures', dueDayOffset: 1 },
  {
    creator: 'oliver',
    assignee: 'camille',
    title: 'Book the van’s service',
    dueDayOffset: 6,
    status: 'doing',
  },
  { creator: 'camille', assignee: 'oliver', title: 'Count the cable stock', dueDayOffset: 4 },
];

export async function addSampleData({ services, firm, people, getInstant, writeAt }) {
  const { tasks, taskActivity } = services;

  function createTask({ creator, assignee, dueDayOffset, status, ...fields }) {
    const due = dueDayOffset && getInstant(dueDayOffset, '18:00');
    const input = taskCreateSchema.parse({ ...fields, assigneeId: people[assignee].id, due });
    const task = tasks.createTask(people[creator], firm.id, input);
    return status ? tasks.updateTask(people[assignee], task.id, { status }) : task;
  }

  await writeAt(getInstant(-4, '11:20'), () => OTHER_TASKS.forEach(createTask));
  const { id, checklist } = await writeAt(getInstant(-2, '10:05'), () => createTask(LOBBY_TASK));
  await writeAt(getInstant(-1, '09:40'), () => tasks.updateTask(people.lucas, id, { status: 'doing' }));
  await writeAt(getInstant(-1, '15:10'), () => {
    tasks.updateChecklistItem(people.lucas, id, checklist[0].id, { isDone: true });
    taskActivity.addComment(
      people.lucas,
      id,
      'The ceiling is 5.2 m high, so the pendants need longer cables.',
    );
  });

  return [
    { name: 'tasks', person: 'lucas', path: '/tasks', expectedText: LOBBY_TASK.title },
    { name: 'task-new', person: 'lucas', path: '/tasks/new', expectedText: 'Assignee' },
    {
      name: 'task-detail',
      person: 'lucas',
      path: `/tasks/${id}`,
      expectedText: 'Lucas Bernard started the task',
    },
    { name: 'task-edit', person: 'helene', path: `/tasks/${id}/edit`, expectedText: 'Checklist' },
  ];
}
