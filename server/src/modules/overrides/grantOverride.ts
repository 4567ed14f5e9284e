import { addMinutes } from 'date-fns';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { Manager, overridesApi } from '@persiana/contracts/overrides';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { generateId, getOwnedRow } from '../../db/model';
import { runTransaction } from '../../db/runTransaction';
import type { RequestContext } from '../../http/context';
import { HttpError } from '../../http/errors';
import { consumeRateLimit, resetRateLimit } from '../../http/rateLimit';
import { recordAudit } from '../audit';
import { listManagers } from './listManagers';
import { ManagerPin } from './models';
import { matchesPin, PIN_ATTEMPTS_PER_MANAGER } from './pinHash';

const OVERRIDE_LIFETIME_MINUTES = 10;

type OverrideRequest = ParsedInputOf<typeof overridesApi.grantOverride>;

async function consumePinAttempt(
  { runtime }: RequestContext,
  { id, name }: Manager,
): Promise<void> {
  try {
    await consumeRateLimit(runtime, PIN_ATTEMPTS_PER_MANAGER, id);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const remedy = `Puede autorizar otro encargado, o ${name} puede crear un PIN nuevo en Ajustes.`;
    throw new HttpError(error.status, error.code, `${error.message} ${remedy}`);
  }
}

async function verifyPin(context: RequestContext, { branchId, managerId, pin }: OverrideRequest) {
  const { managers } = await listManagers(context, { branchId });
  const manager = managers.find(({ id }) => id === managerId);
  if (!manager?.hasPin) {
    const message = 'Esa persona no tiene un PIN para autorizar en esta sucursal.';
    throw new RuleViolation('pin_not_set', message, 'managerId');
  }

  await consumePinAttempt(context, manager);
  if (!(await matchesPin(pin, await getOwnedRow(context, ManagerPin, managerId)))) {
    const label = `PIN incorrecto de ${manager.name}`;
    await runTransaction(context, (scope) =>
      recordAudit(scope, [
        { action: 'override', entity: 'user', entityId: managerId, branchId, label },
      ]),
    );
    const message = `Ese no es el PIN de ${manager.name}. A los ${PIN_ATTEMPTS_PER_MANAGER.maxAttempts} errores se bloquea.`;
    throw new RuleViolation('pin_mismatch', message, 'pin');
  }
  await resetRateLimit(context.runtime, PIN_ATTEMPTS_PER_MANAGER, managerId);
}

/** Runs outside a transaction, because a wrong attempt must stay in the audit log. */
export async function grantOverride(context: RequestContext, request: OverrideRequest) {
  await verifyPin(context, request);
  const { branchId, managerId, actions, detail } = request;
  const id = generateId();
  const expiresAt = addMinutes(new Date(), OVERRIDE_LIFETIME_MINUTES);
  await runTransaction(context, (scope) =>
    scope.insert('overrides', [
      { id, branchId, userId: context.userId, managerId, actions, detail, expiresAt },
    ]),
  );
  return { overrideId: id };
}
