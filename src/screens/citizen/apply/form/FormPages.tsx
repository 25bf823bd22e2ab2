import { compileForm, listFormPages, type FormValues } from '@arzi/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, Notice, Screen } from '../../../../components';
import {
  FileSuggestionsContext,
  FormFields,
  useDefinitionForm,
} from '../../../../components/form';
import { useCatalogue } from '../../../../hooks';
import { useDraftStore } from '../../../../hooks/useDrafts';
import { useFormat } from '../../../../i18n';
import type { ScreenProps } from '../../../../navigation/stack';
import { StatusBanner } from '../../../shared/status/StatusBanner';
import type { LoadedDraft } from '../DraftLoader';
import { FeeTotal } from '../FeeTotal';
import { BeneficiaryChips } from './BeneficiaryChips';
import { PageProgress } from './PageProgress';
import { SavedMarker } from './SavedMarker';
import { useFileSuggestions } from './useFileSuggestions';
import { usePageNavigation } from './usePageNavigation';

interface Props extends LoadedDraft, ScreenProps<'ApplicationForm'> {
  onChange(values: FormValues): void;
}

export function FormPages(props: Props) {
  const { draft, service, version, onChange, navigation } = props;
  const { t } = useTranslation(['apply', 'common', 'form']);
  const { localize } = useFormat();
  const { store, updateDraft } = useDraftStore();
  const form = useDefinitionForm({
    compiledForm: compileForm(version),
    defaultValues: draft.values,
    timeZone: useCatalogue().tenant?.timeZone,
    onChange,
  });
  const allPages = useMemo(() => listFormPages(version), [version]);
  const { page, position, pageCount, continueIfValid } = usePageNavigation(
    form,
    allPages,
    props,
  );
  const feePaise = useStore(form.store, state => state.evaluation.feePaise);
  const hasSaveFailed = useStore(store, state => state.hasSaveFailed);
  const fileSuggestions = useFileSuggestions(draft.walkIn !== null);

  const namesBeneficiary = page?.fields.some(
    ({ key }) => key === version.beneficiary?.nameKey,
  );

  return (
    <Screen
      title={localize(service.name)}
      subtitle={draft.walkIn?.name}
      onBack={navigation.goBack}
      actions={!hasSaveFailed && <SavedMarker draftId={draft.id} />}
      banner={<StatusBanner />}
      scrollRef={form.scrollRef}
      footer={
        <>
          {(service.hasVariableFee || feePaise > 0) && (
            <FeeTotal label={t('fee.label')} feePaise={feePaise} />
          )}
          <Button label={t('common:continue')} onPress={continueIfValid} />
        </>
      }
    >
      <PageProgress
        title={page?.title ? localize(page.title) : t('form:details')}
        pageNumber={position + 1}
        pageCount={pageCount}
      />
      {hasSaveFailed && <Notice tone="error" message={t('form.saveFailed')} />}
      {draft.hasConflict && (
        <Notice
          tone="attention"
          title={t('conflict.title')}
          message={t('conflict.message')}
          action={{
            label: t('common:close'),
            onPress: () => updateDraft(draft.id, { hasConflict: false }),
          }}
        />
      )}
      {namesBeneficiary && !draft.walkIn && (
        <BeneficiaryChips form={form} version={version} />
      )}
      <FileSuggestionsContext value={fileSuggestions}>
        <FormFields form={form} fields={page?.fields} />
      </FileSuggestionsContext>
    </Screen>
  );
}
