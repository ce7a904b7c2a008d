import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { removeFriend } from '@data/people/mutations';
import { useSession } from '@data/session/contexts';
import type { UserProfile } from '@domain/generated/api';
import { ConfirmationSheet, MenuSheet } from '@ui/shared/components';
import { mdiAccountCancelOutline, mdiAccountMinusOutline, mdiFlagOutline } from '@ui/shared/generated/icons';
import { BlockSheet } from '@ui/shared/moderation/BlockSheet';
import { ReportSheet } from '@ui/shared/moderation/ReportSheet';

export type PlayerSheetName = 'menu' | 'removeFriend' | 'report' | 'block';

interface PlayerSheetsProps {
  profile: UserProfile;
  openSheet: PlayerSheetName;
  onChange: (sheetName: PlayerSheetName | null) => void;
}

/** The options menu of another player's profile, and the sheets that it leads to. */
export function PlayerSheets({ profile, openSheet, onChange }: PlayerSheetsProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();

  function closeSheet(): void {
    onChange(null);
  }

  switch (openSheet) {
    case 'menu':
      return (
        <MenuSheet
          title={profile.displayName}
          onClose={closeSheet}
          items={[
            profile.relationship === 'friends' && {
              icon: mdiAccountMinusOutline,
              label: t('profile.friendship.remove'),
              onPress: () => onChange('removeFriend'),
            },
            { icon: mdiFlagOutline, label: t('moderation.report.action'), onPress: () => onChange('report') },
            profile.relationship !== 'blocked' && {
              icon: mdiAccountCancelOutline,
              label: t('moderation.block.action'),
              isDestructive: true,
              onPress: () => onChange('block'),
            },
          ]}
        />
      );
    case 'removeFriend':
      return (
        <ConfirmationSheet
          title={t('profile.friendship.removeTitle', { name: profile.displayName })}
          message={t('profile.friendship.removeMessage')}
          confirmLabel={t('profile.friendship.remove')}
          onConfirm={() => removeFriend(session, profile.id)}
          onClose={closeSheet}
        />
      );
    case 'report':
      return <ReportSheet subjectType="user" subjectId={profile.id} onClose={closeSheet} />;
    case 'block':
      return <BlockSheet user={profile} onClose={closeSheet} />;
  }
}
