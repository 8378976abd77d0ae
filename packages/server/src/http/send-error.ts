import { ApiError, conflict, notFound, unavailable } from '@haulyard/core/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { NoResultError } from 'kysely';
import pg from 'pg';
import { isOutage } from '../database/errors';

function asRefusal(error: unknown, request: FastifyRequest): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof NoResultError) return notFound();
  if (isOutage(error))
    return unavailable("The server can't reach its database or disk right now. Try again in a moment.");
  if (error instanceof pg.DatabaseError) {
    if (error.code === '23505') return conflict('That already exists.');
    if (error.code === '23503')
      return conflict('Other records depend on this one, or it has just been deleted.');
    if (error.code?.startsWith('22'))
      return new ApiError(400, { code: 'invalid', message: `A value is out of range: ${error.message}.` });
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) {
    const megabytes = Number((request.routeOptions.bodyLimit / 1024 / 1024).toFixed(1));
    return new ApiError(413, {
      code: 'tooLarge',
      message: `That is larger than the limit of ${megabytes} MB.`,
    });
  }
  return statusCode < 500 ? new ApiError(statusCode, { code: 'invalid', message }) : null;
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  let refusal = asRefusal(error, request);
  if (!refusal) {
    const { caller } = request;
    const where = { route: request.routeOptions.url, companyId: caller?.companyId, role: caller?.actor.role };
    request.log.error({ err: error, ...where }, 'A request failed');
    refusal = new ApiError(500, {
      code: 'internal',
      message: 'Something went wrong on the server. Try again.',
    });
  }
  const { status, code, message, fields } = refusal;
  return reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message, fields });
}
