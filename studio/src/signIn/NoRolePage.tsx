import type { AuthUser } from '../../../src/services/authService';
import { useServices } from '../app/contexts';
import { Button } from '../components/Button';
import { SignInLayout } from './SignInLayout';

interface Props {
  user: AuthUser;
  isChecking: boolean;
  onCheck(): void;
}

export function NoRolePage({ user, isChecking, onCheck }: Props) {
  const { auth } = useServices();
  return (
    <SignInLayout title="This account has no Studio role">
      <p>
        Studio is for service designers and administrators. Ask your
        government's administrator to give the designer role to{' '}
        <strong>{user.email ?? user.mobile}</strong>.
      </p>
      <p className="secondary-text">
        To apply for a service, use the Arzi app. To decide applications, use
        Arzi Desk.
      </p>
      <Button variant="primary" isBusy={isChecking} onClick={onCheck}>
        Check again
      </Button>
      <Button onClick={auth.signOut}>Sign out</Button>
    </SignInLayout>
  );
}
