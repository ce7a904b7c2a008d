import { z } from 'zod';

export const leagueInterestSchema = z.object({ isInterested: z.boolean() }).meta({ id: 'LeagueInterest' });
