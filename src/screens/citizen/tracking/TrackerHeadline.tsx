import { getTrackingStage, type Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '../../../components';
import { useClock } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { ApplicationBadge } from './ApplicationBadge';

export function TrackerHeadline({ application }: { application: Application }) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const stage = getTrackingStage(application, useClock().now());
  return (
    <Stack gap="sm">
      <Row gap="sm" isSpread isWrapping>
        <ApplicationBadge application={application} />
        <Text variant="caption" color="secondaryText" selectable>
          {application.number}
        </Text>
      </Row>
      <Stack gap="xs">
        <Text role="heading" variant="title" aria-live="polite">
          {t(`stage.${stage}.title`)}
        </Text>
        <Text variant="small" color="secondaryText">
          {t(`stage.${stage}.message`, {
            amount: format.money(application.feePaise),
            date: format.calendarDate(
              application.decision?.on ?? application.dueDate,
            ),
          })}
        </Text>
      </Stack>
    </Stack>
  );
}
