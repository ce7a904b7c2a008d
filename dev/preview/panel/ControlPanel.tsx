import type { ReactElement } from 'react';
import { NotificationsSection, OutputsSection, RemindersSection } from './ActivitySections';
import './ControlPanel.css';
import { DeviceSection } from './DeviceSection';
import { SignInSection } from './SignInSection';
import { SystemEventsSection } from './SystemEventsSection';

export function ControlPanel(): ReactElement {
  return (
    <aside className="panel" aria-label="Preview controls">
      <SignInSection />
      <DeviceSection />
      <SystemEventsSection />
      <NotificationsSection />
      <RemindersSection />
      <OutputsSection />
    </aside>
  );
}
