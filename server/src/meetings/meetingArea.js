export function registerMeetingArea() {}
