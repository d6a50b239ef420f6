export const TASK_STATUS_APPEARANCE = {
  todo: { icon: 'circle-outline', tone: 'neutral' },
  doing: { icon: 'circle-slice-4', tone: 'primary' },
  done: { icon: 'check-circle', tone: 'success' },
};
