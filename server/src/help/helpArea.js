export function registerHelpArea() {}
