import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useLocalImageUri } from '@data/chat/queries';
import { Icon } from '../components';
import { mdiImageOutline } from '../generated/icons';
import { createThemedStyles, radius, sizes } from '../theme';

/** The image of a draft or an unsent message. An icon shows until its file is found. */
export function LocalImageThumbnail({ imageId, label }: { imageId: string; label: string }): ReactNode {
  const styles = useStyles();
  const uri = useLocalImageUri(imageId);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Icon path={mdiImageOutline} color="textSecondary" />
      {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
}));
