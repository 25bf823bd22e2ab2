import type { IssuedDocument } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  List,
  ListCard,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useSavedDocuments } from '../../../hooks/useSavedDocuments';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/stack';
import { DocumentStatusBadge } from '../../shared/documents/DocumentStatusBadge';
import { StatusBanner } from '../../shared/status/StatusBanner';

export function MyDocumentsScreen({ navigation }: ScreenProps<'MyDocuments'>) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const listProps = useSavedDocuments('all');

  function renderDocument(document: IssuedDocument) {
    const isTicket = document.kind === 'ticket';
    return (
      <ListCard
        icon={isTicket ? 'ticket-outline' : 'ribbon-outline'}
        tint={isTicket ? 'green' : 'amber'}
        title={format.localize(document.title)}
        subtitle={document.beneficiaryName}
        caption={document.applicationNumber}
        onPress={() =>
          navigation.navigate('Document', { documentId: document.id })
        }
      >
        <Row isSpread isWrapping>
          <DocumentStatusBadge document={document} />
          <Text variant="small" color="secondaryText">
            {t(document.validUntil ? 'validUntilDate' : 'issuedOnDate', {
              date: format.calendarDate(
                document.validUntil ?? document.issuedOn,
              ),
            })}
          </Text>
        </Row>
      </ListCard>
    );
  }

  return (
    <Screen
      title={t('myDocuments')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      background="muted"
      isScrollable={false}
    >
      <List
        {...listProps}
        renderItem={renderDocument}
        getKey={document => document.id}
        empty={
          <EmptyState
            icon="ribbon-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Home', { screen: 'Services' }),
            }}
          />
        }
      />
    </Screen>
  );
}
