import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';
import { DatabaseError } from 'pg';

export interface LogStream {
  write(line: string): void;
}

/** JSON lines with no coordinates, contributor IDs or client addresses. The default stream is stdout. */
export function createLoggerOptions(
  level: string,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      // The route's pattern, because the URL of a crowd request holds the user's map area.
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      err: serializeError,
    },
  };
}

function serializeError(error: FastifyError): {
  type: string;
  code: string;
  message: string;
  stack: string;
} {
  const { code } = error;
  // PostgreSQL quotes row values in an error's message and detail, and the stack repeats the message.
  if (error instanceof DatabaseError) {
    return {
      type: 'DatabaseError',
      code,
      message: `SQLSTATE ${code} in ${error.routine}`,
      stack: '',
    };
  }
  return { type: error.name, code, message: error.message, stack: error.stack ?? '' };
}
