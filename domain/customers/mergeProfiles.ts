import { compact, uniq } from 'es-toolkit';
import { RuleViolation } from '../RuleViolation';
import type { BuyerVatCondition } from '../tax/vatCondition';

export const MAX_CUSTOMER_TAGS = 20;
export const MAX_CUSTOMER_NOTES_LENGTH = 2000;

export interface MergedDetails {
  cuit: string | null;
  dni: string | null;
  vatCondition: BuyerVatCondition;
  address: string | null;
  email: string | null;
  phone: string | null;
  tags: string[];
  notes: string | null;
  hasOptedIn: boolean;
  unsubscribedAt: Date | null;
}

/** A profile with no email was never asked for consent, so only the others count if there are any. */
function mergeConsent(profiles: MergedDetails[]) {
  const [unsubscribedAt = null] = compact(profiles.map((profile) => profile.unsubscribedAt));
  const reachable = profiles.filter(({ email }) => email !== null);
  const deciding = reachable.length > 0 ? reachable : profiles;
  const hasOptedIn = unsubscribedAt === null && deciding.every((profile) => profile.hasOptedIn);
  return { hasOptedIn, unsubscribedAt };
}

/** The survivor's details, with its blanks filled from the duplicate. */
export function mergeProfiles(survivor: MergedDetails, duplicate: MergedDetails): MergedDetails {
  if (survivor.cuit && duplicate.cuit && survivor.cuit !== duplicate.cuit) {
    throw new RuleViolation(
      'different_cuit',
      'Tienen distinto CUIT, así que son dos contribuyentes. Si uno está mal, corregilo primero.',
    );
  }
  const { cuit, vatCondition } = !survivor.cuit && duplicate.cuit ? duplicate : survivor;
  const notes = uniq(compact([survivor.notes, duplicate.notes])).join('\n');
  if (notes.length > MAX_CUSTOMER_NOTES_LENGTH) {
    throw new RuleViolation('notes_too_long', 'Las notas de los dos no entran juntas. Acortalas.');
  }
  const tags = uniq([...survivor.tags, ...duplicate.tags]);
  if (tags.length > MAX_CUSTOMER_TAGS) {
    const message = `Entre los dos tienen más de ${MAX_CUSTOMER_TAGS} etiquetas. Quitá algunas.`;
    throw new RuleViolation('too_many_tags', message);
  }
  return {
    cuit,
    vatCondition,
    dni: survivor.dni ?? duplicate.dni,
    address: survivor.address ?? duplicate.address,
    email: survivor.email ?? duplicate.email,
    phone: survivor.phone ?? duplicate.phone,
    tags,
    notes: notes || null,
    ...mergeConsent([survivor, duplicate]),
  };
}
