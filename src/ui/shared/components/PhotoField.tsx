import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { AvatarChange } from '@data/api/uploads';
import { useDevice } from '@data/session/contexts';
import { mdiCameraPlusOutline, mdiTrashCanOutline } from '../generated/icons';
import { useAction } from '../hooks/useAction';
import { createThemedStyles, getTint, radius } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PhotoFieldProps {
  savedUrl: string | null;
  change: AvatarChange;
  onChange: (change: AvatarChange) => void;
  shape?: 'round' | 'card';
}

export function PhotoField({ savedUrl, change, onChange, shape = 'round' }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { imagePicker } = useDevice();
  const pickPhoto = useAction(async () => {
    const image = await imagePicker.pickImage();
    if (image) {
      onChange(image.uri);
    }
  });

  const uri = change === undefined ? savedUrl : change;
  const label = t(uri ? 'common.photo.change' : 'common.photo.add');
  return (
    <Row justify="space-between">
      <Touchable role="button" label={label} onPress={pickPhoto.run}>
        <Row gap="lg">
          <Column align="center" justify="center" style={[styles.photo, { borderRadius: radius[shape] }]}>
            {uri ? (
              <Image source={{ uri }} style={StyleSheet.absoluteFill} />
            ) : (
              <Icon path={mdiCameraPlusOutline} size={30} color="primary" />
            )}
          </Column>
          <Text variant="bodyStrong" color="primary">
            {label}
          </Text>
        </Row>
      </Touchable>
      {uri ? (
        <IconButton
          icon={mdiTrashCanOutline}
          label={t('common.photo.remove')}
          color="textSecondary"
          onPress={() => onChange(null)}
        />
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { width: 80, height: 80, backgroundColor: getTint(colors.primary), overflow: 'hidden' },
}));
