import { z } from 'zod';
import { textSchema } from '../../lib/schemas.ts';
import { STORES } from '../../stores/purchaseVerifier.ts';

const MAX_PROOF_LENGTH = 32_768;

export const purchaseProofSchema = z.object({
  store: z.enum(STORES).meta({ id: 'Store' }),
  proof: textSchema
    .min(1)
    .max(MAX_PROOF_LENGTH)
    .describe("The App Store's signed transaction, or Google Play's purchase token."),
});

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const appStoreNotificationSchema = z.object({ signedPayload: textSchema.min(1) });
