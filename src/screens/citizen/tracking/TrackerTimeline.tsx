import {
  actionSchema,
  createHistoryQuery,
  getStep,
  listUpcomingSteps,
  type Action,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Notice,
  Row,
  Skeleton,
  Stack,
  Text,
  Timeline,
  type TimelineItem,
} from '../../../components';
import { useAppNavigation, useLiveQuery } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { SPACING } from '../../../theme';
import type { LoadedApplication } from './ApplicationLoader';
import { useWorkflowNames } from './useWorkflowNames';

function ReceiptLink({ documentId }: { documentId: string }) {
  const { t } = useTranslation('tracking');
  const navigation = useAppNavigation();
  return (
    <Row style={styles.receipt}>
      <Button
        variant="link"
        icon="receipt-outline"
        label={t('actions.receipt')}
        onPress={() => navigation.navigate('Document', { documentId })}
      />
    </Row>
  );
}

function usePastItems(
  { application, serviceVersion }: LoadedApplication,
  actions: Action[],
): TimelineItem[] {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const names = useWorkflowNames(application.tenantId);

  function getTitle({ type, stepId }: Action) {
    return type === 'forward'
      ? names.getStepName(getStep(serviceVersion, stepId))
      : t(`history.${type}`);
  }

  function renderContent({ type, comment, at }: Action) {
    const receiptId = application.documentIds.receipt;
    if (type === 'pay' && receiptId) {
      return <ReceiptLink documentId={receiptId} />;
    }
    // The comment behind the current status is quoted above the timeline.
    const isQuoted =
      at === application.query?.raisedAt || at === application.decision?.at;
    return comment && !isQuoted ? (
      <Text variant="small">{comment}</Text>
    ) : undefined;
  }

  return actions.map(action => ({
    key: action.id,
    title: getTitle(action),
    description: joinDetails(
      action.type === 'pay'
        ? format.money(application.feePaise)
        : names.getRoleName(action.actorRole),
      format.dateTime(action.at),
    ),
    state: ['reject', 'withdraw'].includes(action.type) ? 'failed' : 'done',
    content: renderContent(action),
  }));
}

function useOpenItems({
  application,
  serviceVersion,
}: LoadedApplication): TimelineItem[] {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const names = useWorkflowNames(application.tenantId);
  const { kind, status, currentStepId, paymentStatus, feePaise } = application;
  const items: TimelineItem[] = [];

  if (status === 'awaiting_payment') {
    items.push({
      key: 'payment',
      title: t('step.payment'),
      description: t('fee.unpaid', { amount: format.money(feePaise) }),
      state: paymentStatus === 'failed' ? 'failed' : 'current',
    });
  }
  if (currentStepId !== null) {
    const step = getStep(serviceVersion, currentStepId);
    items.push({
      key: 'current',
      title: names.getStepName(step),
      description: application.query
        ? joinDetails(
            names.getDepartmentName(step.departmentId),
            t('step.waitingForYou'),
          )
        : names.describeActor(step),
      state: 'current',
    });
  }
  for (const step of listUpcomingSteps(serviceVersion, application)) {
    items.push({
      key: `upcoming-${step.id}`,
      title: names.getStepName(step),
      description: names.describeActor(step),
      state: 'upcoming',
    });
  }
  if (kind === 'service' && status === 'approved') {
    items.push({ key: 'output', title: t('step.output'), state: 'current' });
  }
  return items;
}

export function TrackerTimeline(props: LoadedApplication) {
  const { t } = useTranslation();
  const history = useLiveQuery(
    createHistoryQuery(props.application.id, 'actions'),
    actionSchema,
    { pageSize: Infinity },
  );
  const pastItems = usePastItems(props, history.data ?? []);
  const openItems = useOpenItems(props);
  if (history.isLoading) {
    return <Skeleton count={2} />;
  }
  return (
    <Stack style={styles.timeline}>
      {history.errorMessage && (
        <Notice
          tone="error"
          message={history.errorMessage}
          action={{ label: t('retry'), onPress: history.refresh }}
        />
      )}
      <Timeline items={[...pastItems, ...openItems]} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Takes back the padding of the link's touch target.
  receipt: { marginVertical: -SPACING.sm },
  timeline: { paddingBottom: SPACING.md },
});
