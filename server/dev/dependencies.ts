import type { Config } from '../src/config.ts';
import { createDependencies, type Dependencies } from '../src/dependencies.ts';
import type { Clock } from '../src/lib/clock.ts';
import { DEVELOPMENT_SIGN_IN_RATE_LIMITS } from './config.ts';
import { fakePurchaseVerifier } from './fakes/fakePurchaseVerifier.ts';
import { createRecordingPushSender, type RecordingPushSender } from './fakes/recordingPushSender.ts';

export interface DevelopmentDependencies extends Dependencies {
  pushSender: RecordingPushSender;
}

/** The production dependencies, with the stand-ins that development and tests share. */
export function createDevelopmentDependencies(config: Config, clock: Clock): DevelopmentDependencies {
  const dependencies = createDependencies(config, clock);
  return {
    ...dependencies,
    pushSender: createRecordingPushSender(dependencies.pushSender),
    purchaseVerifiers: { app_store: fakePurchaseVerifier, google_play: fakePurchaseVerifier },
    signInRateLimits: DEVELOPMENT_SIGN_IN_RATE_LIMITS,
  };
}
