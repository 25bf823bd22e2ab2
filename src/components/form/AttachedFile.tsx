import type { FileRef } from '@arzi/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountStore, useErrorMessage, useIsOnline } from '../../hooks';
import { getUploadStore } from '../../stores/uploadStore';
import { IconButton } from '../basics/IconButton';
import { ProgressBar } from '../content/ProgressBar';
import { Notice } from '../states/Notice';
import { AnnexureRow } from './AnnexureRow';

interface Props {
  file: FileRef;
  label: string;
  onReplace(): void;
  onRemove(): void;
}

/** Uploads `file` whenever there is a connection, and shows how far it is. */
export function AttachedFile({ file, label, onReplace, onRemove }: Props) {
  const { t } = useTranslation(['form', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { store, startUpload } = useAccountStore(getUploadStore);
  const upload = useStore(store, uploadsById => uploadsById[file.id]);

  useEffect(() => {
    if (isOnline) {
      void startUpload(file);
    }
  }, [isOnline, file, startUpload]);

  const isWaiting = !isOnline && upload?.status !== 'uploaded';
  const status = isWaiting ? 'waiting' : (upload?.status ?? 'uploading');
  return (
    <AnnexureRow
      file={file}
      status={t(`file.status.${status}`)}
      isUploaded={status === 'uploaded'}
      actions={
        <>
          <IconButton
            icon="swap-horizontal"
            color="secondaryText"
            label={`${t('file.replace')}: ${label}`}
            onPress={onReplace}
          />
          <IconButton
            icon="trash-outline"
            color="secondaryText"
            label={`${t('common:remove')}: ${label}`}
            onPress={onRemove}
          />
        </>
      }
    >
      {isOnline && upload?.status === 'uploading' && (
        <ProgressBar
          progress={upload.progress}
          label={t('file.status.uploading')}
        />
      )}
      {isOnline && upload?.status === 'failed' && (
        <Notice
          tone="error"
          message={getErrorMessage(upload.error)}
          action={{
            label: t('common:retry'),
            onPress: () => startUpload(file),
          }}
        />
      )}
    </AnnexureRow>
  );
}
