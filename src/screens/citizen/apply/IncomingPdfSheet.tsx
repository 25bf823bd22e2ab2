import {
  compileForm,
  evaluateForm,
  listFormPages,
  renameFile,
  type Draft,
  type FormField,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListCard, Sheet, Text } from '../../../components';
import {
  useAccountStore,
  useAppNavigation,
  useCatalogue,
  useOutboxItems,
  useServiceVersion,
} from '../../../hooks';
import { useDrafts, useDraftStore } from '../../../hooks/useDrafts';
import { useFormat } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import {
  getIncomingPdfStore,
  type PdfTarget,
} from '../../../stores/incomingPdfStore';
import { useIncomingPdf } from './useIncomingPdf';

interface DraftTargetsProps {
  draft: Draft;
  onSelect(target: Omit<PdfTarget, 'id'>): void;
}

function DraftTargets({ draft, onSelect }: DraftTargetsProps) {
  const { t } = useTranslation('apply');
  const { localize } = useFormat();
  const navigation = useAppNavigation();
  const { updateDraft } = useDraftStore();
  const service = useCatalogue().servicesById.get(draft.serviceId);
  const version = useServiceVersion(draft.serviceId, draft.version).data;
  if (!version) {
    return null;
  }
  const { hiddenKeys } = evaluateForm(compileForm(version), draft.values);
  const beneficiaryName = draft.values[version.beneficiary?.nameKey ?? ''];

  function selectField(field: FormField, pageIndex: number) {
    const label = localize(field.label);
    onSelect({
      label,
      attachFile(file) {
        updateDraft(draft.id, {
          values: { ...draft.values, [field.key]: renameFile(file, label) },
          signature: null,
        });
        navigation.navigate('ApplicationForm', {
          draftId: draft.id,
          pageIndex,
        });
      },
    });
  }

  return listFormPages(version).flatMap(({ fields }, pageIndex) =>
    fields
      .filter(({ type, key }) => type === 'file' && !hiddenKeys.includes(key))
      .map(field => (
        <ListCard
          key={field.key}
          icon="attach"
          title={localize(field.label)}
          subtitle={joinDetails(
            localize(service?.name),
            beneficiaryName?.toString(),
          )}
          caption={draft.values[field.key] ? t('pdf.replaces') : undefined}
          onPress={() => selectField(field, pageIndex)}
        />
      )),
  );
}

/** Asks which field a PDF is for: those on screen, or else those of the drafts. */
export function IncomingPdfSheet() {
  const { t } = useTranslation('apply');
  const { pendingFile, attachFile, discardFile } = useIncomingPdf();
  const { store } = useAccountStore(getIncomingPdfStore);
  const targets = useStore(store, state => state.targets);
  const queuedIds = useOutboxItems()
    .filter(item => item.status === 'pending')
    .map(item => item.groupKey);
  const drafts = useDrafts().filter(({ id }) => !queuedIds.includes(id));
  if (!pendingFile) {
    return null;
  }

  return (
    <Sheet
      isVisible
      title={t('pdf.title')}
      onClose={() => discardFile(pendingFile)}
    >
      {targets.map(target => (
        <ListCard
          key={target.id}
          icon="attach"
          title={target.label}
          onPress={() => attachFile(pendingFile, target)}
        />
      ))}
      {targets.length === 0 &&
        drafts.map(draft => (
          <DraftTargets
            key={draft.id}
            draft={draft}
            onSelect={target => attachFile(pendingFile, target)}
          />
        ))}
      <Text variant="small" color="secondaryText">
        {t('pdf.help')}
      </Text>
    </Sheet>
  );
}
