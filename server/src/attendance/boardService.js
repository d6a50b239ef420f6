import { BOARD_GROUPS, listBoardGroups } from '@daybench/rules/attendance/boardGroups';
import { addDaysToDate } from '@daybench/rules/time';
import { viewDay, viewPerson } from './attendanceViews.js';

export function createBoardService({ clock, services }) {
  /** Everyone's work day `date`. Without one, each member's current work day: on a night shift, that may be yesterday. */
  async function viewBoard(user, enterpriseId, date) {
    services.members.requireAdmin(user, enterpriseId);
    const today = services.workSchedules.getCurrentDate(enterpriseId);
    const filter = {
      enterpriseId,
      firstDate: date ?? addDaysToDate(today, -1),
      lastDate: date ?? addDaysToDate(today, 1),
    };
    const people = [];
    for await (const { person, days } of services.attendanceDays.evaluateMembers(filter)) {
      const day = days.find(({ isOver }) => !isOver) ?? days.at(-1);
      const isListed = date ? day.status !== 'notMember' : person.status === 'active';
      if (isListed)
        people.push({ ...viewPerson(person), ...viewDay(day), groups: listBoardGroups(day, clock.now()) });
    }
    const countPeople = (group) => people.filter(({ groups }) => groups.includes(group)).length;
    const counts = Object.fromEntries(BOARD_GROUPS.map((group) => [group, countPeople(group)]));
    return { date: date ?? today, counts, people };
  }

  return { viewBoard };
}
