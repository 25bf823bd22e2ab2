import { redeemTicketContract } from '@arzi/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';
import { useCall, useDevice } from '../../../hooks';
import { useScanResult } from '../../../hooks/useScanResult';
import type { ScreenProps } from '../../../navigation/stack';
import { ScanResultView } from '../../shared/scan/ScanResultView';
import { RevokeButton } from './RevokeButton';

export function DeskScanResultScreen({
  route,
  navigation,
}: ScreenProps<'ScanResult'>) {
  const { t } = useTranslation('verify');
  const check = useScanResult(route.params.content);
  const redeem = useCall(redeemTicketContract);
  // One key for each scan, so that a retry after a lost response still admits the visitor.
  const [idempotencyKey] = useState(useDevice().createId);
  const [isAdmitted, setIsAdmitted] = useState(false);
  const { document, applicationId, canRedeem, canRevoke } = check.result ?? {};

  const taskId = document?.kind === 'ack' ? applicationId : null;
  useEffect(() => {
    if (taskId) {
      navigation.replace('TaskDetail', { applicationId: taskId });
    }
  }, [navigation, taskId]);

  async function redeemTicket(documentId: string) {
    const response = await redeem.run({ documentId, idempotencyKey });
    if (response) {
      setIsAdmitted(response.isAdmitted);
      check.setResult(response);
    }
  }

  const admittedSummary = {
    tone: 'success',
    icon: 'checkmark',
    title: t('redeem.title'),
    message: t('redeem.message'),
  } as const;

  return (
    <ScanResultView
      check={check}
      summary={isAdmitted ? admittedSummary : undefined}
      primaryAction={
        document &&
        canRedeem && (
          <>
            {redeem.errorMessage && (
              <Notice tone="error" message={redeem.errorMessage} />
            )}
            <Button
              icon="ticket-outline"
              label={t('redeem.action')}
              isBusy={redeem.isBusy}
              onPress={() => redeemTicket(document.id)}
            />
          </>
        )
      }
    >
      {applicationId && (
        <Button
          variant="link"
          label={t('openApplication')}
          onPress={() => navigation.navigate('TaskDetail', { applicationId })}
        />
      )}
      {document && canRevoke && !isAdmitted && (
        <RevokeButton documentId={document.id} onRevoked={check.setResult} />
      )}
    </ScanResultView>
  );
}
