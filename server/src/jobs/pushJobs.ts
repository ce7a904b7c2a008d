export const pushJobHandlers = {};
