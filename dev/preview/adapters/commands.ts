type Command =
  { type: 'openLink'; url: string } | { type: 'pressNotification'; id: string } | { type: 'runBackgroundTask' };

const channel = new BroadcastChannel('previewCommands');

/** Sends `command` from the panel to the app's frame. */
export function sendCommand(command: Command): void {
  channel.postMessage(command);
}

export function subscribeToCommands(listener: (command: Command) => void): void {
  channel.addEventListener('message', (event: MessageEvent<Command>) => listener(event.data));
}
