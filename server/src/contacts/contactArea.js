export function registerContactArea() {}
