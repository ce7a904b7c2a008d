import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Icon, Touchable } from '@ui/shared/components';
import { mdiClose } from '@ui/shared/generated/icons';
import { LocalImageThumbnail } from '@ui/shared/squads/LocalImageThumbnail';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';

export function AttachedImage({ imageId, onRemove }: { imageId: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.attachment}>
      <LocalImageThumbnail imageId={imageId} label={t('chat.composer.attachedPhoto')} />
      <Touchable role="button" label={t('common.photo.remove')} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeBadge}>
          <Icon path={mdiClose} size={16} hasFixedSize />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding holds the part of the button that extends past the thumbnail's corner.
  attachment: {
    alignSelf: 'flex-start',
    marginLeft: sizes.touchTarget,
    paddingTop: spacing.lg,
    paddingRight: spacing.lg,
  },
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  removeBadge: {
    padding: spacing.xs,
    borderRadius: radius.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
