import sql from 'sql-template-tag';
import type { Dependencies } from '../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../lib/clock.ts';
import { ApiError } from '../lib/errors.ts';
import { applyStoreUpdate } from '../routes/purchases/service.ts';
import { enqueueJob } from './enqueueJob.ts';

/** Google answers for a purchase token for this long after its expiry. */
const TOKEN_RETENTION_MS = 60 * DAY_MS;

/**
 * Google Play sends notifications only through Cloud Pub/Sub, so the server queries it instead: when an active
 * subscription is voided, when a period ends, and then daily, because a subscription on hold or paused can resume.
 */
async function enqueueGooglePlayRefreshes({ database, clock, purchaseVerifiers }: Dependencies): Promise<void> {
  if (!purchaseVerifiers.google_play) {
    return;
  }
  const voidedTokens = await purchaseVerifiers.google_play.listVoidedTokens();
  const now = clock.getCurrentTime();
  const isVoided = sql`ends_at > ${now} AND store_purchase_id = ANY(${voidedTokens})`;
  const hasEnded = sql`ends_at BETWEEN ${addMilliseconds(now, -TOKEN_RETENTION_MS)} AND ${now}`;
  const isStale = sql`(issued_at < ends_at OR issued_at <= ${addMilliseconds(now, -DAY_MS)})`;

  await database.runTransaction(async transaction => {
    const payloads = await transaction.queryRows<{ purchaseId: string }>(sql`
      SELECT DISTINCT purchase_id AS "purchaseId"
      FROM purchases JOIN purchase_periods ON purchase_periods.purchase_id = purchases.id
      WHERE store = 'google_play' AND user_id IS NOT NULL AND replaced_at IS NULL
        AND ((${isVoided}) OR (${hasEnded} AND ${isStale}))`);
    for (const payload of payloads) {
      await enqueueJob(transaction, 'refreshGooglePlayPurchase', payload);
    }
  });
}

/** A token that Google rejects keeps its stored period, and does not fail the job. */
async function refreshGooglePlayPurchase(
  { database, logger, purchaseVerifiers }: Dependencies,
  { purchaseId }: { purchaseId: string },
): Promise<void> {
  if (!purchaseVerifiers.google_play) {
    return;
  }
  const { token } = await database.queryRow<{ token: string }>(
    sql`SELECT store_purchase_id AS token FROM purchases WHERE id = ${purchaseId}`,
  );
  try {
    await applyStoreUpdate(database, 'google_play', await purchaseVerifiers.google_play.verifyProof(token));
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'invalid_purchase')) {
      throw error;
    }
    logger.warn({ purchaseId, reason: error.message }, 'stored Google Play purchase failed verification');
  }
}

export const purchaseJobHandlers = { enqueueGooglePlayRefreshes, refreshGooglePlayPurchase };

/** A graphile-worker crontab line. A failed job is not retried, because the next one does the same work. */
export const purchaseJobSchedule = '5 * * * * enqueueGooglePlayRefreshes ?max=1';
