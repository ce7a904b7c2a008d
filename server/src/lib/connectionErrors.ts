import pg from 'pg';

/** SQLSTATE prefixes of connection exceptions, insufficient resources, and a server that is stopping or starting. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** pg gives these errors neither a class nor a code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** True when a statement failed because PostgreSQL was unreachable or overloaded, so that a retry can succeed. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  // A host name with several addresses fails with one error per address.
  if (error instanceof AggregateError) {
    return error.errors.some(isConnectionError);
  }
  if (error instanceof Error) {
    const { code = '', syscall, message } = error as NodeJS.ErrnoException;
    return syscall === 'connect' || NETWORK_ERROR_CODES.has(code) || DRIVER_MESSAGE_PATTERN.test(message);
  }
  return false;
}
