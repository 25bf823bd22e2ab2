import { fileRefSchema, renameFile, type FileRef } from '@arzi/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Row } from '../basics/layout';
import { Field } from '../inputs/Field';
import { Notice } from '../states/Notice';
import { AttachedFile } from './AttachedFile';
import { CameraModal } from './CameraModal';
import type { ControlProps } from './fieldProps';
import { SourceTile } from './SourceTile';
import { SuggestedFiles } from './SuggestedFiles';
import { useFileSources } from './useFileSources';

export function FileControl({
  field,
  label,
  hint,
  error,
  value,
  onChange,
  onBlur,
}: ControlProps) {
  const { t } = useTranslation('form');
  const plainLabel = useFormat().localize(field.label);
  const file = useMemo(() => fileRefSchema.safeParse(value).data, [value]);
  const [isReplacing, setIsReplacing] = useState(false);
  const sources = useFileSources(label, newFile =>
    setFile(renameFile(newFile, plainLabel)),
  );
  const tileProps = { fieldLabel: label, isDisabled: sources.isImporting };
  const isChoosing = !file || isReplacing;

  function setFile(nextFile: FileRef | null) {
    setIsReplacing(false);
    onChange(nextFile);
    onBlur();
  }

  return (
    <Field
      label={label}
      hint={hint ?? (isChoosing ? t('file.hint') : undefined)}
      error={sources.errorMessage ?? error}
    >
      {file && (
        <AttachedFile
          file={file}
          label={label}
          onReplace={() => setIsReplacing(!isReplacing)}
          onRemove={() => setFile(null)}
        />
      )}
      {isChoosing && (
        <>
          <SuggestedFiles
            label={label}
            reuseKey={field.reuseKey}
            attachedFileId={file?.id}
            onAttach={setFile}
          />
          <Row gap="sm" isWrapping>
            <SourceTile
              {...tileProps}
              icon="camera-outline"
              label={t('file.camera')}
              onPress={sources.openCamera}
            />
            <SourceTile
              {...tileProps}
              icon="images-outline"
              label={t('file.gallery')}
              onPress={sources.attachPhoto}
            />
            {sources.canReceivePdf && (
              <SourceTile
                {...tileProps}
                icon="document-outline"
                label={t('file.pdf')}
                onPress={sources.waitForPdf}
              />
            )}
          </Row>
          {sources.isWaitingForPdf && (
            <Notice
              tone="info"
              title={t('file.waitingForPdf')}
              message={t('file.pdfInstructions')}
            />
          )}
        </>
      )}
      {sources.isCameraOpen && (
        <CameraModal
          title={plainLabel}
          onCapture={sources.attachPhoto}
          onUnavailable={sources.fallBackToPicker}
          onClose={sources.closeCamera}
        />
      )}
    </Field>
  );
}
