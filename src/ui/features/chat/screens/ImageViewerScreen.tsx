import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function ImageViewerScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="ImageViewer" />} />;
}
