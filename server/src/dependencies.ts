import path from 'node:path';
import type { Logger } from 'pino';
import { LIMITS } from './catalog/limits.ts';
import type { Config } from './config.ts';
import type { Clock } from './lib/clock.ts';
import { createDatabase, type Database } from './lib/database.ts';
import { createLogger } from './lib/logger.ts';
import { createSmtpMailer, type Mailer } from './lib/mailer.ts';
import { createMediaStore, type MediaStore } from './lib/mediaStore.ts';
import { createUrlSigner, type UrlSigner } from './lib/urlSigner.ts';
import { createEventPublisher, type EventPublisher } from './realtime/publisher.ts';
import { createSocketPushSender, type PushSender } from './realtime/pushSender.ts';
import type { PurchaseVerifiers } from './stores/purchaseVerifier.ts';
import { createPurchaseVerifiers } from './stores/verifiers.ts';

export interface SignInRateLimits {
  maxHourlyCodesPerEmail: number;
  maxHourlyCodesPerIpAddress: number;
}

export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  database: Database;
  eventPublisher: EventPublisher;
  mediaStore: MediaStore;
  urlSigner: UrlSigner;
  mailer: Mailer;
  pushSender: PushSender;
  purchaseVerifiers: PurchaseVerifiers;
  signInRateLimits: SignInRateLimits;
}

/** Builds the production implementations. None of them connects before its first use. */
export function createDependencies(config: Config, clock: Clock): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  const eventPublisher = createEventPublisher(database, logger);
  return {
    config,
    logger,
    clock,
    database,
    eventPublisher,
    mediaStore: createMediaStore(path.resolve(config.MEDIA_DIRECTORY)),
    urlSigner: createUrlSigner(config.PUBLIC_URL, config.URL_SIGNING_SECRET, clock),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushSender: createSocketPushSender(eventPublisher),
    purchaseVerifiers: createPurchaseVerifiers(config, clock),
    signInRateLimits: LIMITS.signIn,
  };
}

export async function closeDependencies({ eventPublisher, database }: Dependencies): Promise<void> {
  await eventPublisher.flushEvents();
  await database.close();
}
