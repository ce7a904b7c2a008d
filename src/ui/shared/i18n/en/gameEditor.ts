export const gameEditor = {} as const;
