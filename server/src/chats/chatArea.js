export function registerChatArea() {}
