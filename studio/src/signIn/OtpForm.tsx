import {
  OTP_LENGTH,
  OTP_VALIDITY_MINUTES,
  parseMobileNumber,
  requestOtpContract,
  verifyOtpContract,
} from '@arzi/domain';
import { useState } from 'react';
import { z } from 'zod';
import { useServices } from '../app/contexts';
import { Button } from '../components/Button';
import { TextInput } from '../forms/textInputs';
import { SignInForm } from './SignInForm';

const mobileFormSchema = z.object({
  mobile: z
    .string()
    .refine(parseMobileNumber, 'Enter a 10-digit Indian mobile number.'),
});
const codeFormSchema = z.object({
  code: z
    .string()
    .refine(
      code => verifyOtpContract.request.shape.code.safeParse(code).success,
      `Enter the ${OTP_LENGTH} digits from the SMS.`,
    ),
});

export function OtpForm() {
  const { auth, call } = useServices();
  const [mobile, setMobile] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(form: { mobile: string }) {
    await call(requestOtpContract, form);
    setMobile(form.mobile);
    setIsCodeSent(true);
  }

  async function verifyCode({ code }: { code: string }) {
    const { customToken } = await call(verifyOtpContract, { mobile, code });
    await auth.signInWithToken(customToken);
  }

  return isCodeSent ? (
    <>
      <p role="status">
        We sent a code to <strong>{mobile}</strong>. It works for{' '}
        {OTP_VALIDITY_MINUTES} minutes.
      </p>
      <SignInForm
        key="code"
        initialValue={{ code: '' }}
        schema={codeFormSchema}
        submitLabel="Verify"
        onSubmit={verifyCode}
      >
        {form => (
          <TextInput
            binding={form.select('code')}
            label="Code"
            inputMode="numeric"
            autoComplete="one-time-code"
          />
        )}
      </SignInForm>
      <Button variant="text" onClick={() => setIsCodeSent(false)}>
        Change the number or send a new code
      </Button>
    </>
  ) : (
    <SignInForm
      key="mobile"
      initialValue={{ mobile }}
      schema={mobileFormSchema}
      submitLabel="Send code"
      onSubmit={sendCode}
    >
      {form => (
        <TextInput
          binding={form.select('mobile')}
          label="Mobile number"
          type="tel"
          autoComplete="tel"
        />
      )}
    </SignInForm>
  );
}
