import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizeIdentifier } from '@domain/text';
import { Avatar, Column, HeroCard, Icon, IconButton, Text, Touchable } from '@ui/shared/components';
import { mdiAccount, mdiCamera, mdiTrashCanOutline } from '@ui/shared/generated/icons';
import { usePhotoPicker } from '@ui/shared/hooks/usePhotoPicker';
import { getBannerColor } from '@ui/shared/people/bannerColor';
import { createThemedStyles, getTint, radius, spacing } from '@ui/shared/theme';
import type { ProfileControl } from '../hooks/useProfileForm';

const AVATAR_SIZE = 80;

interface PhotoButtonProps {
  name: string;
  photoUri: string | null;
  onPick: (uri: string) => void;
}

function PhotoButton({ name, photoUri, onPick }: PhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pickPhoto = usePhotoPicker(onPick);
  return (
    <Touchable role="button" label={t(photoUri ? 'common.photo.change' : 'common.photo.add')} onPress={pickPhoto.run}>
      {name || photoUri ? (
        <Avatar name={name} url={photoUri} size={AVATAR_SIZE} ringColor="onArtwork" />
      ) : (
        <Column align="center" justify="center" style={styles.emptyAvatar}>
          <Icon path={mdiAccount} size={44} color="onArtwork" />
        </Column>
      )}
      <Column style={styles.cameraBadge}>
        <Icon path={mdiCamera} size={16} color="artworkShade" hasFixedSize />
      </Column>
    </Touchable>
  );
}

/** The form's current values, as other players will see them. The avatar is the form's photo control. */
export function ProfilePreview({ control, savedUrl }: { control: ProfileControl; savedUrl: string | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field: avatarField } = useController({ control, name: 'avatarChange' });
  const [displayName, handle, sports, bannerColor] = useWatch({
    control,
    name: ['displayName', 'handle', 'sports', 'bannerColor'],
  });
  const name = displayName.trim();
  const photoUri = avatarField.value === undefined ? savedUrl : avatarField.value;
  return (
    <HeroCard sport={sports[0]} style={[styles.card, { backgroundColor: getBannerColor(bannerColor) }]}>
      <PhotoButton name={name} photoUri={photoUri} onPick={avatarField.onChange} />
      {/* One line each, so that typing never moves the fields below. */}
      <Column fill accessible>
        <Text variant="cardTitle" color="onArtwork" numberOfLines={1}>
          {name || t('profileEditor.displayName.preview')}
        </Text>
        <Text color="onArtwork" numberOfLines={1}>
          @{normalizeIdentifier(handle) || t('profileEditor.handle.placeholder')}
        </Text>
      </Column>
      {photoUri ? (
        <IconButton
          icon={mdiTrashCanOutline}
          label={t('common.photo.remove')}
          color="onArtwork"
          onPress={() => avatarField.onChange(null)}
        />
      ) : null}
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radius.round,
    backgroundColor: getTint(colors.onArtwork),
  },
  cameraBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xxs,
    padding: spacing.sm - spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.onArtwork,
  },
}));
