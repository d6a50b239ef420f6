import { defineTable, selectName } from './defineTable.js';

export const TASK_TABLES = [
  defineTable('tasks', 'tasks', {
    title: 'title',
    description: 'description',
    checklist: `(SELECT group_concat(iif(value ->> 'isDone', '[x] ', '[ ] ') || (value ->> 'text'), char(10))
      FROM json_each(checklist))`,
    actor: selectName('creator_id'),
    assignee: selectName('assignee_id'),
    status: ['status', 'code', 'tasks.statuses'],
    due: ['due', 'instant'],
    createdAt: ['created_at', 'instant'],
    end: ['completed_at', 'instant'],
    taskId: 'id',
  }),
  defineTable(
    'taskComments',
    'tasks',
    {
      taskId: 'page.id',
      title: 'title',
      actor: selectName('actor_id'),
      at: ['at', 'instant'],
      comment: 'comment',
    },
    'CROSS JOIN task_activity ON task_id = page.id WHERE comment IS NOT NULL',
  ),
  defineTable(
    'taskLog',
    'tasks',
    {
      taskId: 'page.id',
      at: ['at', 'instant'],
      actor: selectName('actor_id'),
      action: ['kind', 'code', 'export.taskActions'],
      status: ["iif(kind = 'status', value, NULL)", 'code', 'tasks.statuses'],
      due: ["iif(kind = 'due', value, NULL)", 'instant'],
      subject: "iif(kind IN ('status', 'due'), NULL, value)",
    },
    "CROSS JOIN task_activity ON task_id = page.id WHERE kind <> 'comment'",
  ),
];
