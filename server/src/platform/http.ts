import { randomUUID } from 'node:crypto';
import { ERROR_STATUS, LIMITS, type Route } from '@zagaye/contract';
import compression from 'compression';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Area } from './area';
import type { Authenticate, Context } from './context';
import { describeError } from './log';
import { notFound, Refusal, toApiError } from './refusal';

export const WEBHOOK_PATH = '/partner/webhook';

const PREFLIGHT_CACHE_SECONDS = 7_200;

// The server has no HTML pages, which helmet's other headers protect at 0.5 KB a response.
const securityHeaders = [
  helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  }),
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
  helmet.xPoweredBy(),
];

const logRequests = (ctx: Context) =>
  pinoHttp({
    logger: ctx.log,
    quietReqLogger: true,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    // Headers carry tokens and query strings carry phone numbers, so neither is logged.
    wrapSerializers: false,
    serializers: {
      req: (request: express.Request) => ({ method: request.method, path: request.path }),
      res: (response: express.Response) => ({ status: response.statusCode }),
      err: describeError,
    },
  });

/** Express and its body parsers mark a request that they can't read with a 4xx status. */
function asRefusal(error: unknown): unknown {
  const { status = 500 } = error as { status?: number };
  if (status === 413) {
    return new Refusal('too_large', `A request can be ${LIMITS.bodyBytes / 1024} KB at most.`);
  }
  return status < 500 ? new Refusal('invalid_input', "We couldn't read that request.") : error;
}

const sendError: ErrorRequestHandler = (thrown, request, response, next) => {
  if (response.headersSent) return next(thrown);
  const error = toApiError(asRefusal(thrown), request.log);
  response.status(ERROR_STATUS[error.code]).json({ error });
};

export function serveHttp(app: Express, ctx: Context, areas: Area[], authenticate: Authenticate) {
  /** Runs `handle` with a logger that adds the request id to every line. */
  const runHandler = <Result>(
    request: express.Request,
    handle: (requestCtx: Context) => Promise<Result>,
  ) => ctx.trackTask(handle({ ...ctx, log: request.log }));

  app.use(logRequests(ctx));
  app.use(securityHeaders);
  // Callers prove themselves by bearer token, never by cookie, so any origin may call.
  app.use(cors({ maxAge: PREFLIGHT_CACHE_SECONDS, exposedHeaders: ['Date', 'X-Request-Id'] }));
  app.use(compression());

  app.post(
    WEBHOOK_PATH,
    express.raw({ type: () => true, limit: LIMITS.bodyBytes }),
    async (request, response) => {
      const event =
        Buffer.isBuffer(request.body) && ctx.partner.readWebhook(request.body, request.headers);
      if (!event) throw new Refusal('unauthenticated', 'The signature does not match.');
      await runHandler(request, async (requestCtx) => {
        for (const area of areas) await area.onPartnerEvent?.(requestCtx, event);
      });
      response.json({});
    },
  );

  app.use(express.json({ limit: LIMITS.bodyBytes }));
  for (const { route, answer } of areas.flatMap((area) => area.endpoints)) {
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    app[method](route.path, async (request, response) => {
      // Phones' clocks are often wrong, so the app counts deadlines from this.
      response.setHeader('Date', ctx.clock.now().toUTCString());
      response.setHeader('Cache-Control', 'no-store');
      const reply = await runHandler(request, (requestCtx) =>
        answer(requestCtx, authenticate, request, response),
      );
      if (!route.produces) response.json(reply ?? {});
    });
  }

  app.use(() => {
    throw notFound('page');
  });
  app.use(sendError);
}
