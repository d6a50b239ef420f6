export const REQUEST_TYPES = ['leave', 'overtime', 'expense', 'correction'];
export const LEAVE_SUBTYPES = ['annual', 'sick', 'personal', 'compensatory', 'parental', 'family', 'unpaid'];
export const OVERTIME_SUBTYPES = ['workday', 'restDay', 'holiday'];
export const EXPENSE_CATEGORIES = [
  'travel',
  'meals',
  'lodging',
  'supplies',
  'equipment',
  'telecom',
  'training',
  'other',
];
