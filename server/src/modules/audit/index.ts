import type { ServerModule } from '../../serverModule';

export { recordAudit, type AuditEvent } from './recordAudit';

export const auditModule: ServerModule = {};
