export const startGame = {} as const;
