import { isEntitlement, type IssuedDocument } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InverseSurface, Logo, QrCode, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { DocumentStatusBadge } from './DocumentStatusBadge';

const QR_SIZE = 232;

/** The document as a card that can be shown to be scanned. */
export function DocumentCard({ document }: { document: IssuedDocument }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const styles = useStyles();
  const formatDate = (date: string) => format.calendarDate(date, 'short');

  return (
    <InverseSurface style={styles.card}>
      <View style={styles.content}>
        <Row>
          <Logo size={32} />
          <Row gap="xs" isSpread isWrapping style={styles.authority}>
            <Text variant="small" color="secondaryText">
              {format.localize(document.authorityName)}
            </Text>
            <DocumentStatusBadge document={document} />
          </Row>
        </Row>
        <View>
          <Text role="heading" variant="title">
            {format.localize(document.title)}
          </Text>
          <Text>{document.beneficiaryName}</Text>
          <Text variant="caption" color="secondaryText" selectable>
            {document.applicationNumber}
          </Text>
        </View>
        <QrCode
          value={document.qrPayload}
          label={t('qrLabel')}
          size={QR_SIZE}
        />
        <Row isSpread isWrapping>
          <DateFact
            label={t('issuedOn')}
            value={formatDate(document.issuedOn)}
          />
          {isEntitlement(document.kind) && (
            <DateFact
              label={t('validUntil')}
              value={
                document.validUntil
                  ? formatDate(document.validUntil)
                  : t('noExpiry')
              }
            />
          )}
        </Row>
      </View>
      <View style={styles.stripe} />
    </InverseSurface>
  );
}

function DateFact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <Text variant="small" color="secondaryText">
        {label}
      </Text>
      <Text variant="smallStrong">{value}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: RADIUS.feature, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.screen },
  authority: { flex: 1 },
  stripe: { height: 8, backgroundColor: colors.accent },
}));
