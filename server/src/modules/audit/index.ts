import { auditApi } from '@persiana/contracts/audit';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { listAuditEvents } from './listAuditEvents';

export { buildAuditInsert, recordAudit, type AuditEvent } from './recordAudit';

export const auditModule: ServerModule = {
  routes: [defineRoute(auditApi.listAuditEvents, listAuditEvents)],
};
