import { ArziError, type FileRef } from '@arzi/domain';
import { useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountStore, useAction, useDevice } from '../../hooks';
import { importAnnexure } from '../../stores/importAnnexure';
import { getIncomingPdfStore } from '../../stores/incomingPdfStore';
import { useToast } from '../overlays/Toast';

/** The camera, the gallery and "Open with Arzi", for one file field. */
export function useFileSources(
  label: string,
  onAttach: (file: FileRef) => void,
) {
  const { t } = useTranslation('form');
  const device = useDevice();
  const showToast = useToast();
  const targetId = useId();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { store, addTarget, setWaitingTarget } =
    useAccountStore(getIncomingPdfStore);

  const onAttachRef = useRef(onAttach);
  useEffect(() => {
    onAttachRef.current = onAttach;
  });
  useEffect(
    () =>
      addTarget({
        id: targetId,
        label,
        attachFile: file => onAttachRef.current(file),
      }),
    [addTarget, targetId, label],
  );

  async function pickPhotoUri() {
    const result = await device.gallery.pickPhoto();
    if (result.status === 'failed') {
      throw result.error;
    }
    if (result.status === 'denied') {
      throw new ArziError('permission-denied', 'pickPhoto was denied');
    }
    return result.status === 'picked' ? result.uri : undefined;
  }

  /** Without `cameraUri`, opens the system picker. */
  const attachPhoto = useAction(async (cameraUri?: string) => {
    setIsCameraOpen(false);
    const uri = cameraUri ?? (await pickPhotoUri());
    if (uri) {
      onAttach(await importAnnexure(device, uri, 'image/jpeg'));
    }
  });

  function fallBackToPicker() {
    showToast(t('camera.unavailable'), 'info');
    void attachPhoto.run();
  }

  async function openCamera() {
    const permission = await device.camera
      .requestPermission()
      .catch(() => 'denied');
    if (permission === 'granted') {
      setIsCameraOpen(true);
    } else {
      fallBackToPicker();
    }
  }

  return {
    attachPhoto: attachPhoto.run,
    isImporting: attachPhoto.isBusy,
    errorMessage:
      attachPhoto.error?.code === 'permission-denied'
        ? t('file.galleryDenied')
        : attachPhoto.errorMessage,
    isCameraOpen,
    openCamera,
    closeCamera: () => setIsCameraOpen(false),
    fallBackToPicker,
    canReceivePdf: useStore(store, state => state.isListening),
    isWaitingForPdf: useStore(store, state => state.waitingId === targetId),
    waitForPdf: () => setWaitingTarget(targetId),
  };
}
