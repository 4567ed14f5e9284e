import { clamp, subDays } from 'date-fns';
import type { Session, SessionBranch } from '@persiana/contracts/auth';
import type { BusinessProfile } from '@persiana/contracts/business';
import type { SaleCommand } from '@persiana/contracts/pos';
import type { Finding, FindingKind } from '@persiana/domain/pos/saleReview';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { formatDateTime } from '@persiana/domain/time';
import type { TransactionScope } from '../../../db/scope';
import { assertBranchAccess, type CommandContext } from '../../../http/context';
import type { lockRegister } from '../../registers';

const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

export type Register = Awaited<ReturnType<typeof lockRegister>>;

/** Who rang a sale up. That is not who records it when a manager or a job sends it. */
export interface Cashier {
  business: BusinessProfile;
  user: Session['user'];
  branch: SessionBranch;
  /** The session that brought the sale to the server. */
  sessionId: string;
}

/** A context that acts as the cashier, at the sale's branch only. */
export interface SaleScope extends CommandContext, Cashier {
  soldAt: Date;
  /** A till syncs when its register opens, so older prices cannot be what it had cached. */
  oldestCacheAt: Date;
  findings: Finding[];
  /** Refuses the sale, or only notes the broken rule if the receipt was already handed over. */
  reportFinding(kind: FindingKind, message: string): void;
}

export function toCashier(context: CommandContext, branchId: string): Cashier {
  const { business, user, sessionId } = context;
  return { business, user, sessionId, branch: assertBranchAccess(context, branchId) };
}

export function createSaleScope(
  scope: TransactionScope,
  cashier: Cashier,
  register: Register,
  { isHandedOver, soldAt }: Pick<SaleCommand, 'isHandedOver' | 'soldAt'>,
): SaleScope {
  if (register.branchId !== cashier.branch.id || register.userId !== cashier.user.id) {
    throw new RuleViolation('foreign_register', 'Esa caja no es la tuya en esta sucursal.');
  }
  if (register.status !== 'open' && !isHandedOver) {
    throw new RuleViolation('register_closed', 'Esa caja ya no está abierta.');
  }

  const findings: Finding[] = [];
  function reportFinding(kind: FindingKind, message: string): void {
    if (!isHandedOver) throw new RuleViolation(kind, message);
    findings.push({ kind, message });
  }

  const now = new Date();
  const deviceTime = new Date(soldAt);
  const shift = { start: register.openedAt, end: register.closedAt ?? now };
  const plausibleTime = isHandedOver ? clamp(deviceTime, shift) : now;
  const isPlausible = Math.abs(deviceTime.getTime() - plausibleTime.getTime()) < CLOCK_TOLERANCE_MS;
  if (!isPlausible && isHandedOver) {
    const message = `El dispositivo la fechó el ${formatDateTime(deviceTime)}, fuera del turno de la caja.`;
    reportFinding('outside_shift', message);
  }

  return {
    ...scope,
    ...cashier,
    userId: cashier.user.id,
    branches: [cashier.branch],
    branchIds: [cashier.branch.id],
    soldAt: isPlausible ? deviceTime : plausibleTime,
    oldestCacheAt: subDays(register.openedAt, 1),
    findings,
    reportFinding,
  };
}

/** Passes a refusal of `check` to `reportFinding`. `check` must write nothing before it refuses. */
export async function reportRefusal<Result>(
  scope: SaleScope,
  kind: FindingKind,
  check: () => Result | Promise<Result>,
): Promise<Result | null> {
  try {
    return await check();
  } catch (error) {
    if (!(error instanceof RuleViolation)) throw error;
    scope.reportFinding(kind, error.message);
    return null;
  }
}
