import type { VerifiedIdentity } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Button, Notice, ResultScreen } from '../../../components';
import { useFormat } from '../../../i18n';
import { PersonCard } from './PersonCard';

interface MatchedProps {
  check: VerifiedIdentity;
  onContinue(): void;
}

export function MatchedResult({ check, onContinue }: MatchedProps) {
  const { t } = useTranslation(['identity', 'common']);
  return (
    <ResultScreen
      tone="success"
      icon="shield-checkmark-outline"
      title={t('matched.title')}
      message={t('matched.message')}
      footer={<Button label={t('common:continue')} onPress={onContinue} />}
    >
      <PersonCard person={check.person} lastDigits={check.lastDigits} />
    </ResultScreen>
  );
}

interface BlockedProps {
  retryAt: string;
  onBack(): void;
}

export function BlockedResult({ retryAt, onBack }: BlockedProps) {
  const { t } = useTranslation('identity');
  const format = useFormat();
  return (
    <ResultScreen
      tone="error"
      icon="time-outline"
      title={t('blocked.title')}
      message={t('blocked.message')}
      footer={<Button label={t('blocked.leave')} onPress={onBack} />}
    >
      <Notice
        tone="attention"
        icon="time"
        title={t('blocked.retryAt', { time: format.dateTime(retryAt) })}
        message={t('blocked.advice')}
      />
    </ResultScreen>
  );
}
