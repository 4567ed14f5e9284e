import { AuthIdentity } from './models';

/** The id of the identity that signs in with `email`, created on first use. */
export async function ensureAuthId(email: string): Promise<string> {
  const [identity] = await AuthIdentity.findCreateFind({ where: { email } });
  return identity.id;
}
