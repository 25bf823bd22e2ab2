import { useSession } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { IdentityStep } from './IdentityStep';

export function IdentityCheckScreen({
  navigation,
}: ScreenProps<'IdentityCheck'>) {
  const { profile } = useSession();
  return (
    profile && (
      <IdentityStep
        person={profile}
        subject="self"
        onVerified={() => navigation.goBack()}
        onBack={navigation.goBack}
        onEditPerson={() => navigation.navigate('EditProfile')}
      />
    )
  );
}
