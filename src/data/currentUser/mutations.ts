import type { BannerColor, Sport } from '@domain/generated/api';
import { readBody } from '../api/client';
import { uploadAvatarChange, type AvatarChange } from '../api/uploads';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';

interface ProfileUpdate {
  displayName: string;
  handle: string;
  sports: Sport[];
  avatarChange?: AvatarChange;
  bannerColor?: BannerColor | null;
}

export async function updateProfile(
  session: SessionContext,
  { avatarChange, ...fields }: ProfileUpdate,
): Promise<void> {
  const avatarImageId = await uploadAvatarChange(session, avatarChange);
  const user = await readBody(session.api.PATCH('/me', { body: { ...fields, avatarImageId } }));
  // The name and avatar appear in nearly every response.
  void session.queryClient.invalidateQueries();
  session.queryClient.setQueryData(queryKeys.currentUser, user);
}

export async function exportGames({ api, device }: SessionContext): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const content = await readBody(api.GET('/me/games.csv', { params: { query: { timeZone } }, parseAs: 'text' }));
  await device.sharing.shareTextFile({
    fileName: 'runback-games.csv',
    mimeType: 'text/csv',
    content: addByteOrderMark(content),
  });
}

/** Excel reads a CSV file as UTF-8 only after a byte order mark, which decoding the response can remove. */
function addByteOrderMark(text: string): string {
  return text.replace(/^\uFEFF?/, '\uFEFF');
}
