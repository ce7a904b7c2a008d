import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../components';

export function HighlightReel(_props: { userId: string }): ReactNode {
  const { t } = useTranslation();
  return <SectionHeader title={t('highlights.reel.title')} />;
}
