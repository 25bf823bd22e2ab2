import type { Application, FileRef, IssuedDocument } from '@arzi/domain';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Button } from '../basics/Button';
import { Chip, ChipRow } from '../inputs/Chip';
import { AnnexureRow } from './AnnexureRow';

export interface FileSuggestions {
  filesByReuseKey: Record<string, { file: FileRef; application: Application }>;
  issuedDocuments: IssuedDocument[];
}

export const FileSuggestionsContext = createContext<FileSuggestions | null>(
  null,
);

interface Props {
  label: string;
  reuseKey: string | undefined;
  attachedFileId: string | undefined;
  onAttach(file: FileRef): void;
}

/** The files that a field with a `reuseKey` can attach again with one tap. */
export function SuggestedFiles({
  label,
  reuseKey,
  attachedFileId,
  onAttach,
}: Props) {
  const { t } = useTranslation('form');
  const { localize } = useFormat();
  const suggestions = useContext(FileSuggestionsContext);
  if (!suggestions || !reuseKey) {
    return null;
  }
  const earlier = suggestions.filesByReuseKey[reuseKey];
  const documents = suggestions.issuedDocuments.filter(
    ({ file }) => file.id !== attachedFileId,
  );

  return (
    <>
      {earlier && earlier.file.id !== attachedFileId && (
        <AnnexureRow
          file={earlier.file}
          title={t('file.savedEarlier')}
          status={earlier.application.beneficiary.name}
          actions={
            <Button
              variant="link"
              label={t('file.useAgain')}
              accessibilityLabel={`${t('file.useAgain')}: ${label}`}
              onPress={() => onAttach(earlier.file)}
            />
          }
        />
      )}
      {documents.length > 0 && (
        <ChipRow>
          {documents.map(({ id, title, beneficiaryName, file }) => (
            <Chip
              key={id}
              icon="attach"
              label={`${localize(title)} · ${beneficiaryName}`}
              onPress={() => onAttach(file)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
