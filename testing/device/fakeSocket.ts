export const READY_STATE = { connecting: 0, open: 1, closed: 3 };

/** A WebSocket whose server side is the test. It stays connecting until `emitOpen` is called. */
export class FakeSocket extends EventTarget {
  readonly url: string;
  readonly token: string;
  /** The parsed JSON of each frame that the app sent. */
  readonly sentFrames: unknown[] = [];
  readyState = READY_STATE.connecting;

  constructor(url: string, token: string) {
    super();
    this.url = url;
    this.token = token;
  }

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close(code = 1000) {
    this.emitClose(code);
  }

  emitOpen() {
    this.readyState = READY_STATE.open;
    this.dispatchEvent(new Event('open'));
  }

  emitFrame(frame: object) {
    this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(frame) }));
  }

  emitClose(code = 1006) {
    this.readyState = READY_STATE.closed;
    this.dispatchEvent(Object.assign(new Event('close'), { code, reason: '' }));
  }
}
