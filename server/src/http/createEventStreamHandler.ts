import type { RequestHandler } from 'express';
import {
  HEARTBEAT_INTERVAL_MS,
  TOPIC_PERMISSIONS,
  type ChangeEvent,
} from '@persiana/contracts/core/events';
import type { Runtime } from '../runtime';
import { authenticateRequest } from './authenticateRequest';
import {
  createRequestContext,
  isPermitted,
  type AuthenticatedSession,
  type FindSession,
} from './context';

function isVisible(session: AuthenticatedSession, { topic, branchId }: ChangeEvent): boolean {
  const permission = TOPIC_PERMISSIONS[topic];
  return permission === null || isPermitted(session, permission, branchId);
}

/** Server-sent events: one stream per device, limited to what its user may see. */
export function createEventStreamHandler(
  runtime: Runtime,
  findSession: FindSession,
): RequestHandler {
  return async (request, response) => {
    let session = await authenticateRequest(runtime, findSession, request);
    const { businessId } = createRequestContext(runtime, session, 'member');
    if (response.destroyed) return;

    function sendChanges(changes: ChangeEvent[]): void {
      if (!response.writableEnded) response.write(`data: ${JSON.stringify(changes)}\n\n`);
    }

    async function forwardChanges(changes: ChangeEvent[]): Promise<void> {
      // Roles, branches and revoked tokens take effect on open streams too.
      if (changes.some(({ topic }) => topic === 'team' || topic === 'business')) {
        session = await authenticateRequest(runtime, findSession, request);
      }
      // A session that has accepted an invitation must reconnect to its new business.
      if (session.business?.id !== businessId) response.end();
      const visibleChanges = changes.filter((change) => isVisible(session, change));
      if (visibleChanges.length > 0) sendChanges(visibleChanges);
    }

    const closeStream = () => response.end();
    const unsubscribe = runtime.events.subscribe(businessId, {
      onChanges: (changes) => void forwardChanges(changes).catch(closeStream),
      onDisconnect: closeStream,
    });
    const heartbeat = setInterval(() => sendChanges([]), HEARTBEAT_INTERVAL_MS);
    response.once('close', () => {
      clearInterval(heartbeat);
      unsubscribe();
    });

    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
    });
    sendChanges([]);
  };
}
