import {
  verifyIdentityContract,
  type Demographics,
  type IdentitySubject,
  type Person,
  type ResponseOf,
  type VerifiedIdentity,
} from '@arzi/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, Notice, Screen, Text } from '../../../components';
import { useCall, useIsOnline } from '../../../hooks';
import { IdentityFields } from './IdentityFields';
import { BlockedResult, MatchedResult } from './IdentityResults';
import { PersonCard } from './PersonCard';
import { useIdentityForm } from './useIdentityForm';

interface Props {
  /** The step asks for a date of birth or gender that is null. */
  person: Person;
  subject: IdentitySubject;
  onVerified(check: VerifiedIdentity): void;
  onBack(): void;
  onEditPerson?(): void;
}

type CheckResult = ResponseOf<typeof verifyIdentityContract>;

/** A whole screen. The identity number lives only in its form state and in the one request. */
export function IdentityStep({
  person,
  subject,
  onVerified,
  onBack,
  onEditPerson,
}: Props) {
  const { t } = useTranslation('identity');
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const verify = useCall(verifyIdentityContract);
  const [result, setResult] = useState<CheckResult>();
  const { control, submit } = useIdentityForm(person, checkIdentity);

  async function checkIdentity(details: Demographics, identityNumber: string) {
    setResult(
      await verify.run({
        subject,
        person: details,
        identityNumber,
        hasConsent: true,
      }),
    );
    scrollRef.current?.scrollTo({ y: 0 });
  }

  if (result?.outcome === 'matched') {
    const { check } = result;
    return <MatchedResult check={check} onContinue={() => onVerified(check)} />;
  }
  if (result?.outcome === 'blocked') {
    return <BlockedResult retryAt={result.retryAt} onBack={onBack} />;
  }

  function renderStatus() {
    if (!isOnline) {
      return (
        <Notice
          tone="attention"
          icon="cloud-offline"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      );
    }
    if (verify.errorMessage) {
      return <Notice tone="error" message={verify.errorMessage} />;
    }
    if (result?.outcome === 'not_matched') {
      return (
        <Notice
          tone="error"
          title={t('mismatch.title')}
          message={t('mismatch.message', { count: result.attemptsLeft })}
        />
      );
    }
    if (result?.outcome === 'unavailable') {
      return (
        <Notice
          tone="attention"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        />
      );
    }
    return <Text color="secondaryText">{t('introduction')}</Text>;
  }

  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t('submit')}
          icon="shield-checkmark-outline"
          onPress={submit}
          isBusy={verify.isBusy}
          isDisabled={!isOnline}
        />
      }
    >
      {renderStatus()}
      <PersonCard person={person} onEdit={onEditPerson} />
      <IdentityFields control={control} person={person} subject={subject} />
    </Screen>
  );
}
