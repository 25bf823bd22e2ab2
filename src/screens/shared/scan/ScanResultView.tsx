import { VERIFICATION_TONES, type VerificationStatus } from '@arzi/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorState,
  Notice,
  ResultScreen,
  Screen,
  Skeleton,
  type IconName,
} from '../../../components';
import { useAppNavigation, useIsOnline } from '../../../hooks';
import type { ScanCheck } from '../../../hooks/useScanResult';
import type { Tone } from '../../../theme';
import { DOCUMENT_STATUS_ICONS } from '../documents/DocumentStatusBadge';
import { VerifiedDetails } from './VerifiedDetails';

const STATUS_ICONS: Record<VerificationStatus, IconName> = {
  ...DOCUMENT_STATUS_ICONS,
  altered: 'warning',
  forged: 'close-circle',
  unknown: 'help-circle',
  foreign: 'qr-code',
};

interface Summary {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

interface Props extends PropsWithChildren {
  check: ScanCheck;
  /** Replaces the summary that the status would give. */
  summary?: Summary;
  /** Shown below "Scan another", which then becomes secondary. */
  primaryAction?: ReactNode;
}

export function ScanResultView({
  check: { result, isOffline, errorMessage, retry },
  summary,
  primaryAction,
  children,
}: Props) {
  const { t } = useTranslation('verify');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  if (!result) {
    return (
      <Screen title={t('resultTitle')} onBack={navigation.goBack}>
        {errorMessage ? (
          <ErrorState message={errorMessage} onRetry={retry} />
        ) : (
          <Skeleton count={2} />
        )}
      </Screen>
    );
  }

  const { status, document } = result;
  const statusSummary: Summary = {
    tone: VERIFICATION_TONES[status],
    icon: STATUS_ICONS[status],
    title: t(`status.${status}.title`),
    message: t(`status.${status}.message`),
  };
  // Offline, the phone knows of neither a revocation nor a key newer than its cache.
  if (isOffline && status === 'valid') {
    statusSummary.title = t('offline.genuineTitle');
  } else if (isOffline && status === 'forged') {
    statusSummary.title = t('offline.unknownKeyTitle');
    statusSummary.message = t('offline.unknownKeyMessage');
  }

  const hasOfflineNotice = isOffline && status !== 'altered';

  return (
    <ResultScreen
      {...(summary ?? statusSummary)}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            variant={primaryAction ? 'secondary' : 'primary'}
            icon="scan-outline"
            label={t('scanAnother')}
            onPress={navigation.goBack}
          />
          {primaryAction}
        </>
      }
    >
      {(document || hasOfflineNotice) && (
        <>
          {hasOfflineNotice && (
            <Notice
              tone="attention"
              icon="cloud-offline-outline"
              title={t('offline.title')}
              message={t('offline.message')}
              action={
                isOnline
                  ? { label: t('offline.action'), onPress: retry }
                  : undefined
              }
            />
          )}
          {document && <VerifiedDetails document={document} status={status} />}
          {children}
        </>
      )}
    </ResultScreen>
  );
}
