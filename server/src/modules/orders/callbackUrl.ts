import type { Scope } from '../../db/scope';

export type CallbackRole = 'payments' | 'messaging';

export function getCallbackPath(role: CallbackRole, businessId: string): string {
  return `/callbacks/${role}/${businessId}`;
}

export function getCallbackUrl({ runtime, businessId }: Scope, role: CallbackRole): string {
  return runtime.publicUrl + getCallbackPath(role, businessId);
}
