export { recordAudit, type AuditEvent } from './recordAudit';
