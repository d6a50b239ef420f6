import { getIsoWeekday, getZonedInstant, listDates, toIso } from '@daybench/rules/time';
import { OFFICE_POSITION } from './testServer.js';

/** Sets up and reads the attendance of `firm` through the API. A `time` such as '03-02 09:00:01' is in 2027. */
export function createAttendanceDriver(server, firm, timeZone = 'Europe/Paris') {
  function toInstant(time) {
    const minuteStart = getZonedInstant(`2027-${time.slice(0, 5)}`, time.slice(6, 11), timeZone);
    return toIso(minuteStart + Number(time.slice(12)) * 1000);
  }

  const setTime = (time) => server.setTime(toInstant(time));

  async function punchAt(user, time, fields) {
    await setTime(time);
    return user.post(`${firm.path}/punches`, { ...OFFICE_POSITION, ...fields });
  }

  function submitRequest(user, { start, end, ...fields }) {
    const period = { start: toInstant(start), end: end && toInstant(end) };
    return user.post(`${firm.path}/requests`, {
      reason: 'As agreed',
      approverIds: [firm.admin.id],
      ...period,
      ...fields,
    });
  }

  async function addApprovedRequest(user, fields) {
    const { id } = await submitRequest(user, fields);
    return firm.admin.post(`/requests/${id}/approve`);
  }

  const getMonth = (user, month = '2027-03') =>
    firm.admin.get(`${firm.path}/attendance/month?month=${month}&userId=${user.id}`);

  /** `date` is 'MM-DD'. */
  async function getDay(user, date) {
    const { days } = await getMonth(user, `2027-${date.slice(0, 2)}`);
    return days.find((day) => day.date === `2027-${date}`);
  }

  /** March with 29 March off, leave from the 26th at midday, one absence, two late arrivals and two overtimes. */
  async function recordLyonMarch(user) {
    await firm.admin.put(`${firm.path}/calendar/2027-03-29`, { working: false });
    const lateArrivals = { '03-02': '09:00:01', '03-03': '09:12:30' };
    const workedDates = listDates('2027-03-01', '2027-03-26')
      .filter((date) => getIsoWeekday(date) <= 5 && date !== '2027-03-10')
      .map((date) => date.slice(5));
    for (const date of workedDates) {
      await punchAt(user, `${date} ${lateArrivals[date] ?? '09:00'}`);
      await punchAt(user, `${date} ${date === '03-26' ? '13:30' : '18:00'}`);
    }
    await addApprovedRequest(user, { type: 'leave', start: '03-26 13:30', end: '04-02 13:30' });
    await addApprovedRequest(user, { type: 'overtime', start: '03-04 18:00', end: '03-04 19:29' });
    await addApprovedRequest(user, {
      type: 'overtime',
      start: '03-06 10:00',
      end: '03-06 12:30',
      reason: '=1+1',
    });
    await setTime('04-05 10:00');
  }

  return {
    toInstant,
    setTime,
    punchAt,
    submitRequest,
    addApprovedRequest,
    recordLyonMarch,
    getMonth,
    getDay,
    getSheet: (month = '2027-03') => firm.admin.get(`${firm.path}/attendance/sheet?month=${month}`),
  };
}
