import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { sendCommand } from '../adapters/commands';
import { activityStore, type OutputEntry } from '../adapters/stores';
import { List, Section } from './Section';

const LABEL_BY_OUTPUT_KIND: Record<OutputEntry['kind'], string> = {
  sharedText: 'Shared',
  sharedFile: 'Shared file',
  copiedText: 'Copied',
  openedUrl: 'Opened',
};

export function NotificationsSection(): ReactElement {
  const notifications = useStore(activityStore, activity => activity.notifications);

  return (
    <Section title="Notifications">
      <List emptyText="None displayed.">
        {notifications.map(({ id, title, body }) => (
          <li key={id}>
            <button
              type="button"
              className="panel-entry"
              onClick={() => sendCommand({ type: 'pressNotification', id })}
            >
              {title}
              <small>{body}</small>
            </button>
          </li>
        ))}
      </List>
    </Section>
  );
}

export function RemindersSection(): ReactElement {
  const reminders = useStore(activityStore, activity => activity.reminders);

  return (
    <Section title="Reminders">
      <List emptyText="None scheduled.">
        {reminders.map(({ id, title, body, triggerTime }) => (
          <li key={id} className="panel-entry">
            {title}
            <small>
              {format(triggerTime, 'EEE, MMM d, p')} · {body}
            </small>
          </li>
        ))}
      </List>
    </Section>
  );
}

export function OutputsSection(): ReactElement {
  const outputs = useStore(activityStore, activity => activity.outputs);

  return (
    <Section title="Shared, copied and opened">
      <List emptyText="Nothing yet.">
        {outputs.map(({ kind, text }, index) => (
          <li key={index} className="panel-entry">
            <small>{LABEL_BY_OUTPUT_KIND[kind]}</small>
            {text}
          </li>
        ))}
      </List>
    </Section>
  );
}
