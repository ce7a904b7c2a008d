import type { Dependencies } from '../../dependencies.ts';
import { isConstraintViolation } from '../../lib/database.ts';
import { ApiError, createFieldError } from '../../lib/errors.ts';
import { getImageUrl, requireOwnImage } from '../../lib/images.ts';
import { invalidateMessagesOfSender } from '../messages/senderChanges.ts';
import { findCurrentUser, updateUser } from './queries.ts';
import type { CurrentUser, ProfileUpdate } from './schemas.ts';

export async function getCurrentUser(
  { database, clock, urlSigner }: Dependencies,
  userId: string,
): Promise<CurrentUser> {
  const row = await findCurrentUser(database, userId, clock.getCurrentTime());
  if (!row) {
    throw new ApiError('unauthenticated', `user ${userId} was deleted`);
  }
  return { ...row, avatarUrl: row.avatarImageId && getImageUrl(urlSigner, row.avatarImageId) };
}

export async function updateProfile(dependencies: Dependencies, userId: string, update: ProfileUpdate): Promise<void> {
  const { database } = dependencies;
  const storedUser = await getCurrentUser(dependencies, userId);
  if (update.avatarImageId) {
    await requireOwnImage(database, { imageId: update.avatarImageId, ownerId: userId, fieldName: 'avatarImageId' });
  }
  if (update.bannerColor && !storedUser.isPro) {
    throw createFieldError('bannerColor', 'requires an active Pro subscription', 'pro_required');
  }

  try {
    await updateUser(database, userId, update);
  } catch (error) {
    if (isConstraintViolation(error, 'users_handle_key')) {
      throw createFieldError('handle', 'belongs to another user', 'handle_taken');
    }
    if (isConstraintViolation(error, 'users_profile_complete')) {
      throw createFieldError(update.handle ? 'displayName' : 'handle', 'required in the first profile update');
    }
    throw error;
  }

  const hasNewName = update.displayName !== undefined && update.displayName !== storedUser.displayName;
  if (hasNewName || update.avatarImageId !== undefined) {
    await invalidateMessagesOfSender(dependencies, userId);
  }
}
