import { isAwaitingHandover, type Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { SPACING } from '../../../theme';
import { HandoverButton } from '../../shared/handover/HandoverButton';
import { ApplicationBadge } from '../tracking/ApplicationBadge';
import { useApplicationTitle } from '../tracking/useApplicationTitle';
import { PrintButton } from './PrintButton';

interface Props {
  application: Application;
  onHandedOver?(): void;
}

function Actions({ application, onHandedOver }: Props) {
  const { t } = useTranslation('payments');
  const navigation = useAppNavigation();
  const format = useFormat();
  if (isAwaitingHandover(application)) {
    return (
      <>
        <PrintButton
          application={application}
          purpose="output"
          variant="link"
        />
        <HandoverButton
          onHandedOver={onHandedOver}
          application={application}
          variant="link"
        />
      </>
    );
  }
  return (
    <>
      <PrintButton application={application} purpose="ack" variant="link" />
      {application.status === 'awaiting_payment' && (
        <Button
          variant="link"
          icon="wallet-outline"
          label={t('pay', { amount: format.money(application.feePaise) })}
          onPress={() =>
            navigation.navigate('Payment', { applicationId: application.id })
          }
        />
      )}
    </>
  );
}

/** An application with its counter tasks, so that most visits need no other screen. */
export function WalkInCard({ application, onHandedOver }: Props) {
  const navigation = useAppNavigation();
  const title = useApplicationTitle(application);
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() =>
          navigation.navigate('Tracker', { applicationId: application.id })
        }
      >
        <Stack gap="xs">
          <Row gap="sm" isSpread isWrapping>
            <Text variant="bodyStrong">{application.beneficiary.name}</Text>
            <ApplicationBadge application={application} />
          </Row>
          <Text variant="small" color="secondaryText">
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {application.number}
          </Text>
        </Stack>
      </Touchable>
      <Divider />
      <Row gap="sm" isSpread isWrapping>
        <Actions application={application} onHandedOver={onHandedOver} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  summary: { paddingBottom: SPACING.md },
});
