/** The icon of a group, by its `sourceType`. */
export const SOURCE_ICONS = {
  none: 'account-multiple-outline',
  request: 'clipboard-check-outline',
  event: 'calendar-outline',
  team: 'account-group-outline',
  ticket: 'wrench-outline',
};
