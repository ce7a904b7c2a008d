import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../../lib/database.ts';
import type { Device } from './schemas.ts';

/** Takes `token` from any other auth token, and replaces a different device token of `authTokenId`. */
export async function upsertDevice(
  transaction: Transaction,
  authTokenId: string,
  { token, platform }: Device,
): Promise<void> {
  await transaction.executeStatement(sql`
    DELETE FROM devices
    WHERE (token = ${token} AND auth_token_id <> ${authTokenId}) OR (auth_token_id = ${authTokenId} AND token <> ${token})`);
  await transaction.executeStatement(sql`
    INSERT INTO devices (auth_token_id, token, platform) VALUES (${authTokenId}, ${token}, ${platform})
    ON CONFLICT DO NOTHING`);
}

export async function getDevicesByUserId(database: Queryable, userIds: string[]): Promise<Map<string, Device[]>> {
  const rows = await database.queryRows<{ userId: string; devices: Device[] }>(sql`
    SELECT auth_tokens.user_id AS "userId",
      json_agg(json_build_object('token', devices.token, 'platform', devices.platform) ORDER BY devices.token) AS devices
    FROM auth_tokens JOIN devices ON devices.auth_token_id = auth_tokens.id
    WHERE auth_tokens.user_id = ANY(${userIds})
    GROUP BY auth_tokens.user_id`);
  return new Map(rows.map(row => [row.userId, row.devices]));
}
