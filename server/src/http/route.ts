/** Binds a contract to its handler. The contract supplies validation and the permission check. */
import type { Access, Endpoint, OutputOf, ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { runTransaction } from '../db/runTransaction';
import type { Runtime } from '../runtime';
import {
  assertBranchAccess,
  createRequestContext,
  type AuthenticatedSession,
  type CommandContext,
  type RequestContext,
} from './context';
import { runIdempotently } from './runIdempotently';

/** A reply before serialization: a property named `…At` may still be a Date. */
export type Reply<Output> = Output extends (infer Item)[]
  ? Reply<Item>[]
  : Output extends object
    ? { [Key in keyof Output]: Key extends `${string}At` ? Output[Key] | Date : Reply<Output[Key]> }
    : Output;

export type ReplyOf<E extends Endpoint> = Reply<OutputOf<E>>;

export interface IncomingCall {
  runtime: Runtime;
  describeClient(): { ipAddress: string; userAgent: string };
  /** Throws a 401 with no valid token. */
  authenticate(): Promise<AuthenticatedSession>;
  /** Reads and validates the input. Called after the access check, so strangers upload nothing. */
  readInput<E extends Endpoint>(endpoint: E): Promise<ParsedInputOf<E>>;
}

export interface Route {
  endpoint: Endpoint;
  handle(call: IncomingCall): Promise<unknown>;
}

type Handler<Context, E extends Endpoint> = (
  context: Context,
  input: ParsedInputOf<E>,
) => Promise<ReplyOf<E>>;

type MemberEndpoint = Endpoint & { access: Exclude<Access, 'public' | 'signedIn'> };

export interface PublicContext {
  runtime: Runtime;
  ipAddress: string;
  userAgent: string;
}

export interface SignedInContext {
  runtime: Runtime;
  session: AuthenticatedSession;
}

export function definePublicRoute<E extends Endpoint & { access: 'public' }>(
  endpoint: E,
  handler: Handler<PublicContext, E>,
): Route {
  return {
    endpoint,
    async handle({ runtime, describeClient, readInput }) {
      return handler({ runtime, ...describeClient() }, await readInput(endpoint));
    },
  };
}

export function defineSignedInRoute<E extends Endpoint & { access: 'signedIn' }>(
  endpoint: E,
  handler: Handler<SignedInContext, E>,
): Route {
  return {
    endpoint,
    async handle({ runtime, authenticate, readInput }) {
      const session = await authenticate();
      return handler({ runtime, session }, await readInput(endpoint));
    },
  };
}

/** A route with no transaction of its own: a read, or work that calls an outside service. */
export function defineRoute<E extends MemberEndpoint>(
  endpoint: E,
  handler: Handler<RequestContext, E>,
): Route {
  return {
    endpoint,
    async handle({ runtime, authenticate, readInput }) {
      const context = createRequestContext(runtime, await authenticate(), endpoint.access);
      const input = await readInput(endpoint);
      if (typeof input.branchId === 'string') assertBranchAccess(context, input.branchId);
      return handler(context, input);
    },
  };
}

/** A route whose handler is one transaction, idempotent when its input has a `commandId`. */
export function defineCommand<E extends MemberEndpoint>(
  endpoint: E,
  handler: Handler<CommandContext, E>,
): Route {
  return defineRoute(endpoint, (requestContext, input) =>
    runTransaction(requestContext, (context) =>
      runIdempotently(context, endpoint, input, () => handler(context, input)),
    ),
  );
}
