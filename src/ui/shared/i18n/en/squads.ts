export const squads = {} as const;
