import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

const RETRY_AFTER_SEC = 60;

export class RateLimitError extends Error {}

export function sendUnavailable(reply: FastifyReply, message: string): FastifyReply {
  return reply.code(503).header('retry-after', RETRY_AFTER_SEC).send({ message });
}

/** The app never retries a 4xx, so only a request that can never succeed gets one. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof z.ZodError) {
    const [issue] = error.issues;
    const field = z.core.toDotPath(issue.path) || 'body';
    return reply.code(400).send({ message: `${field}: ${issue.message}`, field });
  }
  if (error instanceof RateLimitError) {
    // The rate limiter has set `Retry-After` to the end of its window.
    return reply.code(503).send({ message: error.message });
  }
  if (error.statusCode === 413) {
    // Closing the connection during the upload would give the client a write error instead of this
    // response. Node discards the rest of the body, for no longer than the request timeout.
    reply.removeHeader('connection');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message });
  }
  request.log.error({ err: error }, 'request failed');
  return sendUnavailable(reply, 'Service temporarily unavailable');
}

/** Replaces Fastify's handler, which logs the URL with its query string. */
export function handleUnknownRoute(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.code(404).send({ message: 'Route not found' });
}
