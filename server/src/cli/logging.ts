import type { FastifyServerOptions } from 'fastify';

/** Fields of Node's, the databases' and the mail client's errors that name a thing and never quote a value. */
const SAFE_ERROR_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'command', 'responseCode'];

/** Leaves the message out: databases and mail servers quote in it the very text or address that they refuse. */
function describeError(error: Error): { type: string; message: string; stack: string } {
  const fields = Object.entries(error).filter(([name]) => SAFE_ERROR_FIELDS.includes(name));
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return {
    ...Object.fromEntries(fields),
    type: error.name,
    message: 'withheld',
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

/** JSON lines that name a request by its route's pattern alone: no path, query, header, body or client address. */
export function loggerOptions(
  level: string,
  stream: { write: (line: string) => void },
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    timestamp: () => `,"time":"${new Date().toISOString()}"`,
    formatters: { level: (label) => ({ level: label }) },
    serializers: {
      req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
      res: ({ request, statusCode }) => ({
        method: request?.method,
        route: request?.routeOptions.url,
        statusCode,
      }),
      err: describeError,
    },
    hooks: {
      logMethod([first, second], write) {
        // The line at a request's end says it all.
        if (second === 'incoming request') return;
        const [fields, message] = typeof first === 'string' ? [{}, first] : [first, second];
        // Fastify logs some errors under their own message, and quotes the request's address in some warnings.
        const error = fields instanceof Error ? fields : (fields as { err?: Error }).err;
        const safe = !message || message === error?.message ? 'error' : message.replace(/\?\S+/g, '');
        write.call(this, fields, safe);
      },
    },
  };
}
