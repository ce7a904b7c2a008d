import { useState, type ReactElement } from 'react';
import { sendCommand } from '../adapters/commands';
import { Section } from './Section';

export function SystemEventsSection(): ReactElement {
  const [url, setUrl] = useState('runback://');

  return (
    <Section title="System events">
      <form className="panel-row" action={() => sendCommand({ type: 'openLink', url: url.trim() })}>
        <input type="text" aria-label="Deep link" value={url} onChange={event => setUrl(event.target.value)} />
        <button type="submit">Open link</button>
      </form>
      <button type="button" onClick={() => sendCommand({ type: 'runBackgroundTask' })}>
        Run background task
      </button>
    </Section>
  );
}
