import { AuditLogScreen } from './AuditLogScreen';

export const auditScreens = { AuditLog: AuditLogScreen };
