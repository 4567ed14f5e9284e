import { addDays } from 'date-fns';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import { membershipSchema, type teamApi } from '@persiana/contracts/team';
import { ROLE_LABELS } from '@persiana/domain/access/permissions';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertBranchAccess, type CommandContext } from '../../http/context';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit';
import type { MailMessage } from '../../integrations/mailer';
import { enqueueJob, type JobHandler } from '../../jobs/job';
import { recordAudit } from '../audit';
import { User } from '../business';
import { Invitation } from './models';
import { notifyInvitees } from './notifyInvitees';

const INVITATION_LIFETIME_DAYS = 14;
const INVITATIONS_PER_BUSINESS: RateLimit = {
  name: 'invitation',
  maxAttempts: 60,
  windowSeconds: 3600,
};

export const sendInvitationJob: JobHandler<MailMessage> = {
  name: 'sendInvitation',
  run: (runtime, message) => runtime.services.mail.send(message),
};

function buildInvitationMail(
  { business, user, runtime }: CommandContext,
  invitation: Invitation,
): MailMessage {
  const role = ROLE_LABELS[invitation.membership.role].toLowerCase();
  return {
    to: invitation.email,
    subject: `Te invitaron a ${business.name} en Persiana`,
    text: `${user.name} te invitó a trabajar como ${role} en ${business.name}.\n\nIngresá con este correo en ${runtime.publicUrl}/app y aceptá la invitación. Vence en ${INVITATION_LIFETIME_DAYS} días.`,
  };
}

export async function inviteMember(
  context: CommandContext,
  input: ParsedInputOf<typeof teamApi.inviteMember>,
) {
  const { businessId, transaction } = context;
  const { email } = input;
  for (const { branchId } of input.assignments) assertBranchAccess(context, branchId);
  const member = await User.findOne({ where: { businessId, email }, transaction });
  if (member) {
    const message = member.isActive
      ? `${member.name} ya está en el equipo con ese correo.`
      : `Ese correo es de ${member.name}. Activá su usuario desde la lista del equipo.`;
    throw new RuleViolation('already_member', message, 'email');
  }
  await consumeRateLimit(context.runtime, INVITATIONS_PER_BUSINESS, businessId);

  await Invitation.destroy({ where: { businessId, email }, transaction });
  const expiresAt = addDays(new Date(), INVITATION_LIFETIME_DAYS);
  const membership = membershipSchema.parse(input);
  const invitation = await Invitation.create(
    { businessId, email, membership, expiresAt },
    { transaction },
  );
  await enqueueJob(context, sendInvitationJob, buildInvitationMail(context, invitation));
  await recordAudit(context, [
    {
      action: 'create',
      entity: 'invitation',
      entityId: invitation.id,
      label: input.name,
      after: { email, role: input.role },
    },
  ]);
  context.publish('team');
  await notifyInvitees(context, [email]);
  return { id: invitation.id };
}
