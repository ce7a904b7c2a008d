import {
  destination as createDestination,
  pino,
  stdSerializers,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

const BUFFER_SIZE_BYTES = 8192;
const FLUSH_INTERVAL_MS = 100;
const EMAIL_ADDRESS_PATTERN = /[\w.+'-]+@[\w-]+(\.[\w-]+)+/g;

/** An SMTP server's rejection quotes the recipient. */
function redactEmailAddresses(text: unknown): string {
  return String(text).replace(EMAIL_ADDRESS_PATTERN, '[email]');
}

/** Drops every other property: the `detail` of a PostgreSQL error, for example, holds the values of a row. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: redactEmailAddresses(error) };
  }
  const { type, message, stack } = stdSerializers.err(error);
  const { code } = error as NodeJS.ErrnoException;
  return { type, code, message: redactEmailAddresses(message), stack: redactEmailAddresses(stack) };
}

/** One system call for each request's line is slow. The buffer is also flushed when the process exits. */
function createBufferedStandardOutput(): DestinationStream {
  return createDestination({ sync: false, minLength: BUFFER_SIZE_BYTES, periodicFlush: FLUSH_INTERVAL_MS });
}

/** Writes one JSON object per line. */
export function createLogger(level: LevelWithSilent, destination = createBufferedStandardOutput()): Logger {
  return pino({ level, serializers: { err: serializeError, msg: redactEmailAddresses } }, destination);
}
