import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Row, Screen, StatusBadge, Tabs, Text } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { DeadlineBadge } from '../decision/DeadlineBadge';
import { joinDetails } from '../decision/useTaskLabels';
import { ApplicationTab } from './ApplicationTab';
import { DocumentsTab } from './DocumentsTab';
import { HistoryTab } from './HistoryTab';
import { useTaskHistory, type LoadedTask } from './useTask';

export type TaskTab = 'application' | 'documents' | 'history';

interface Props extends PropsWithChildren {
  task: LoadedTask;
  tab: TaskTab;
  onSelectTab(tab: TaskTab): void;
  notices: ReactNode;
  footer: ReactNode;
  scrollRef: RefObject<ScrollView | null>;
}

/** The header and tabs of a task. `children` end the Application tab. */
export function TaskLayout({
  task,
  tab,
  onSelectTab,
  notices,
  children,
  ...screenProps
}: Props) {
  const { t } = useTranslation(['tasks', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { application, position } = task;
  const history = useTaskHistory(application);
  const serviceName = format.localize(application.serviceName);
  const fileCount = application.annexures.length;

  const headerContent = (
    <View>
      <Row isSpread isWrapping gap="xs">
        <Text variant="bodyStrong">
          {application.kind === 'appeal'
            ? t('appeal.title', { serviceName })
            : serviceName}
        </Text>
        {application.queueKey === null ? (
          <StatusBadge status={application.status} />
        ) : (
          <DeadlineBadge task={application} />
        )}
      </Row>
      <Text variant="caption" color="secondaryText">
        {joinDetails([
          application.number,
          t(`common:mode.${application.mode}`),
          application.paymentStatus === 'success' && t('facts.feePaid'),
        ])}
      </Text>
      <Tabs<TaskTab>
        tabs={[
          { key: 'application', label: t('tab.application') },
          { key: 'documents', label: t('tab.documents', { fileCount }) },
          { key: 'history', label: t('tab.history') },
        ]}
        selectedKey={tab}
        onSelect={key => {
          screenProps.scrollRef.current?.scrollTo({ y: 0, animated: false });
          onSelectTab(key);
        }}
      />
    </View>
  );

  return (
    <Screen
      {...screenProps}
      background="muted"
      title={application.beneficiary.name}
      onBack={navigation.goBack}
      actions={
        position && (
          <Text variant="small" color="secondaryText">
            {t('detail.position', {
              position: position.index + 1,
              taskCount: format.number(position.taskCount),
            })}
          </Text>
        )
      }
      headerContent={headerContent}
      banner={<StatusBanner />}
    >
      {notices}
      {tab === 'application' && (
        <>
          <ApplicationTab task={task} history={history} />
          {children}
        </>
      )}
      {tab === 'documents' && <DocumentsTab task={task} />}
      {tab === 'history' && <HistoryTab task={task} history={history} />}
    </Screen>
  );
}
