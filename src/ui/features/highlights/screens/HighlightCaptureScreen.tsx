import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@ui/shared/components';

export function HighlightCaptureScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="HighlightCapture" />} />;
}
