import type { IssuedDocument } from '@arzi/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  IconRow,
  MenuGroup,
  MenuRow,
  Notice,
  Screen,
  Stack,
} from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { useDocumentActions } from '../../../hooks/useDocumentActions';
import { useIssuedDocument } from '../../../hooks/useIssuedDocument';
import { useFormat } from '../../../i18n';
import { ResourceFallback } from '../status/ResourceFallback';
import { ResourceMarker } from '../status/ResourceMarker';
import { DocumentCard } from './DocumentCard';

interface Props {
  documentId: string;
  /** The holder sees "Your certificate"; staff see "Certificate". */
  audience: 'holder' | 'staff';
  /** What the variant adds at the end. */
  renderExtras(document: IssuedDocument): ReactNode;
}

export function DocumentView({ documentId, audience, renderExtras }: Props) {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const { resource, document, isSaved } = useIssuedDocument(documentId);
  const { share, print, download, pendingAction } = useDocumentActions(
    documentId,
    document?.applicationNumber ?? '',
  );

  if (!document) {
    return (
      <Screen title={t('document')} onBack={navigation.goBack}>
        <ResourceFallback resource={resource} />
      </Screen>
    );
  }

  const isHolder = audience === 'holder';
  const facts = [
    t('signedBy', { signer: format.localize(document.signerName) }),
    ...(isHolder && document.lockerPushed ? [t('lockerSent')] : []),
    ...(isSaved ? [t('savedOffline')] : []),
  ];

  return (
    <Screen
      title={t(`${isHolder ? 'heading' : 'kind'}.${document.kind}`)}
      onBack={navigation.goBack}
      background="muted"
      actions={
        <IconButton
          icon="print-outline"
          label={t('common:print')}
          isDisabled={pendingAction === 'print'}
          onPress={print}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share-social-outline"
            label={t('common:share')}
            isBusy={pendingAction === 'share'}
            onPress={share}
          />
          <Button
            icon="download-outline"
            label={t('common:download')}
            isBusy={pendingAction === 'download'}
            onPress={download}
          />
        </ButtonRow>
      }
    >
      <ResourceMarker resource={resource} />
      {document.revocation && (
        <Notice
          tone="error"
          title={t('revokedOn', { date: format.date(document.revocation.at) })}
          message={document.revocation.reason}
        />
      )}
      <DocumentCard document={document} />
      <Card>
        <Stack gap="sm">
          {facts.map(fact => (
            <IconRow
              key={fact}
              icon="checkmark-circle"
              color="success"
              text={fact}
            />
          ))}
        </Stack>
      </Card>
      <MenuGroup>
        <MenuRow
          icon="document-text-outline"
          label={t('viewPdf')}
          onPress={() =>
            navigation.navigate('FileViewer', {
              file: document.file,
              title: format.localize(document.title),
            })
          }
        />
      </MenuGroup>
      {renderExtras(document)}
    </Screen>
  );
}
