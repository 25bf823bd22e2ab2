import type { AlertNotification } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Row, Stack, Text, TintedIcon } from '../../../components';
import { useFormat } from '../../../i18n';
import { getAlertAppearance } from './alertAppearance';

interface Props {
  notification: AlertNotification;
  onPress(): void;
}

export function AlertRow({ notification, onPress }: Props) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const { kind, title, body, at, read, deliveries } = notification;
  const [subject, ...details] = body.split('\n');
  const deliveryNotes = (['sms', 'email'] as const).flatMap(channel => {
    const status = deliveries[channel];
    return status === 'sent' || status === 'failed'
      ? t(`delivery.${channel}.${status}`)
      : [];
  });

  return (
    <Card onPress={onPress} isHighlighted={!read}>
      <Row style={styles.row}>
        <TintedIcon {...getAlertAppearance(kind)} isRound />
        <Stack gap="xs" style={styles.text}>
          <Row gap="xs" isSpread isWrapping>
            <Text variant="bodyStrong">{title}</Text>
            {!read && <Badge label={t('unread')} tone="accent" />}
          </Row>
          <Text variant="small">{subject}</Text>
          {details.length > 0 && (
            <Text variant="small" color="secondaryText">
              {details.join('\n')}
            </Text>
          )}
          <Text variant="caption" color="secondaryText">
            {[format.time(at), ...deliveryNotes].join(' · ')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
