import type { Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Notice,
  ResultScreen,
  SectionTitle,
  Text,
} from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { useDocumentActions } from '../../../hooks/useDocumentActions';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/stack';
import { ApplicationLoader } from './ApplicationLoader';
import { ApplicationNumberCard } from './ApplicationNumberCard';

interface Props {
  application: Application;
}

function getNextStepKey({ status, decision, mode }: Application) {
  if (status === 'awaiting_payment') {
    return 'acknowledgement.next.pay';
  }
  if (decision) {
    return 'acknowledgement.next.decided';
  }
  return mode === 'online'
    ? 'acknowledgement.next.wait'
    : 'acknowledgement.next.walkIn';
}

function PrimaryButton({ application }: Props) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id: applicationId, serviceId, status, mode, feePaise } = application;
  if (status === 'awaiting_payment') {
    return (
      <Button
        label={t('actions.pay', { amount: format.money(feePaise) })}
        onPress={() => navigation.navigate('Payment', { applicationId })}
      />
    );
  }
  return mode === 'online' ? (
    <Button
      label={t('actions.track')}
      onPress={() => navigation.replace('Tracker', { applicationId })}
    />
  ) : (
    <Button
      label={t('actions.nextApplicant')}
      onPress={() => navigation.replace('Apply', { serviceId, mode })}
    />
  );
}

function Footer({ application }: Props) {
  const { t } = useTranslation(['tracking', 'common']);
  const { share, print, pendingAction } = useDocumentActions(
    application.documentIds.ack,
    application.number,
  );
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-social-outline"
          label={t('actions.sharePdf')}
          isBusy={pendingAction === 'share'}
          onPress={share}
        />
        <Button
          variant="secondary"
          icon="print-outline"
          label={t('common:print')}
          isBusy={pendingAction === 'print'}
          onPress={print}
        />
      </ButtonRow>
      <PrimaryButton application={application} />
    </>
  );
}

export function AcknowledgementScreen({
  route,
  navigation,
}: ScreenProps<'Acknowledgement'>) {
  const { t } = useTranslation('tracking');
  const { applicationId, claimCode } = route.params;
  return (
    <ApplicationLoader applicationId={applicationId} title={t('application')}>
      {({ application }) => (
        <ResultScreen
          tone="success"
          icon="checkmark"
          title={t('acknowledgement.title')}
          onBack={navigation.goBack}
          footer={<Footer application={application} />}
        >
          <ApplicationNumberCard application={application} />
          {claimCode && (
            <Notice
              tone="info"
              icon="key"
              title={t('acknowledgement.claimCode', { code: claimCode })}
              message={t('acknowledgement.claimCodeHint')}
            />
          )}
          <SectionTitle title={t('acknowledgement.nextSteps')} />
          <Text variant="small" color="secondaryText">
            {t(getNextStepKey(application))}
          </Text>
        </ResultScreen>
      )}
    </ApplicationLoader>
  );
}
