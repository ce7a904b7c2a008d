import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '../components';
import { mdiRecordCircle } from '../generated/icons';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function HighlightButton({ gameId, style }: { gameId: string; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('highlights.button')}
      variant="secondary"
      icon={mdiRecordCircle}
      iconColor="danger"
      onPress={() => navigation.navigate('HighlightCapture', { gameId })}
      style={style}
    />
  );
}
