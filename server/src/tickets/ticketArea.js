export function registerTicketArea() {}
