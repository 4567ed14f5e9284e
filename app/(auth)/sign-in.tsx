import { useState } from 'react';
import { CodeStep } from '@/components/domain/auth/CodeStep';
import { EmailStep } from '@/components/domain/auth/EmailStep';

export default function SignInScreen() {
  const [email, setEmail] = useState<string | null>(null);
  if (email === null) return <EmailStep onCodeSent={setEmail} />;
  return <CodeStep email={email} onChangeEmail={() => setEmail(null)} />;
}
