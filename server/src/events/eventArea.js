export function registerEventArea() {}
