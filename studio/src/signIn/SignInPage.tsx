import { useState } from 'react';
import { z } from 'zod';
import { useServices } from '../app/contexts';
import { Button } from '../components/Button';
import { Notice } from '../components/states';
import type { Binding } from '../forms/binding';
import { TextInput } from '../forms/textInputs';
import { OtpForm } from './OtpForm';
import { SignInForm } from './SignInForm';
import { SignInLayout } from './SignInLayout';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .pipe(z.email('Enter an address like name@example.com')),
});
const passwordFormSchema = emailFormSchema.extend({
  password: z.string().min(1),
});

function EmailInput({ binding }: { binding: Binding<string> }) {
  return (
    <TextInput
      binding={binding}
      label="E-mail address"
      type="email"
      autoComplete="username"
    />
  );
}

function PasswordForm() {
  const { auth } = useServices();
  return (
    <SignInForm
      initialValue={{ email: '', password: '' }}
      schema={passwordFormSchema}
      submitLabel="Sign in"
      onSubmit={({ email, password }) =>
        auth.signInWithPassword(email.trim(), password)
      }
    >
      {form => (
        <>
          <EmailInput binding={form.select('email')} />
          <TextInput
            binding={form.select('password')}
            label="Password"
            type="password"
            autoComplete="current-password"
          />
        </>
      )}
    </SignInForm>
  );
}

function ResetForm() {
  const { auth } = useServices();
  const [isSent, setIsSent] = useState(false);
  async function sendLink({ email }: { email: string }) {
    await auth.sendPasswordReset(email.trim());
    setIsSent(true);
  }
  return (
    <div aria-live="polite">
      {isSent ? (
        <Notice tone="success">
          If an account has that address, a link to set a new password is on its
          way.
        </Notice>
      ) : (
        <SignInForm
          initialValue={{ email: '' }}
          schema={emailFormSchema}
          submitLabel="Send reset link"
          onSubmit={sendLink}
        >
          {form => <EmailInput binding={form.select('email')} />}
        </SignInForm>
      )}
    </div>
  );
}

export function SignInPage() {
  const [method, setMethod] = useState<'password' | 'otp' | 'reset'>(
    'password',
  );
  if (method === 'password') {
    return (
      <SignInLayout key={method} title="Sign in">
        <p className="secondary-text">Use the same account as in Arzi Desk.</p>
        <PasswordForm />
        <Button
          icon="chatbubble-ellipses-outline"
          onClick={() => setMethod('otp')}
        >
          Sign in with a code by SMS
        </Button>
        <Button variant="text" onClick={() => setMethod('reset')}>
          Forgot your password?
        </Button>
      </SignInLayout>
    );
  }
  return (
    <SignInLayout
      key={method}
      title={method === 'otp' ? 'Sign in with a code' : 'Reset your password'}
    >
      {method === 'otp' ? <OtpForm /> : <ResetForm />}
      <Button variant="text" onClick={() => setMethod('password')}>
        Sign in with a password
      </Button>
    </SignInLayout>
  );
}
