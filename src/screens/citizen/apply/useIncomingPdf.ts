import { getLocalFileName, type FileRef } from '@arzi/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import type { IncomingLink, Links } from '../../../device/types';
import { useAccountStore, useDevice, useErrorMessage } from '../../../hooks';
import { importAnnexure } from '../../../stores/importAnnexure';
import {
  getIncomingPdfStore,
  type PdfTarget,
} from '../../../stores/incomingPdfStore';

/** The link that started the process belongs to the first account alone. */
const linksWithInitialLinkRead = new WeakSet<Links>();

/** Imports a PDF from "Open with Arzi". It stays pending unless a field waits for it. */
export function useIncomingPdf() {
  const { t } = useTranslation('apply');
  const device = useDevice();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { store, setWaitingTarget } = useAccountStore(getIncomingPdfStore);
  const [pendingFile, setPendingFile] = useState<FileRef | null>(null);

  function attachFile(file: FileRef, target: Omit<PdfTarget, 'id'>) {
    target.attachFile(file);
    setWaitingTarget(null);
    setPendingFile(null);
    showToast(t('pdf.attached', { label: target.label }));
  }

  const receiveLink = useEffectEvent(async (link: IncomingLink | null) => {
    if (link?.kind !== 'pdf') {
      return;
    }
    try {
      const file = await importAnnexure(device, link.uri, 'application/pdf');
      const { targets, waitingId } = store.getState();
      const waitingTarget = targets.find(({ id }) => id === waitingId);
      if (waitingTarget) {
        attachFile(file, waitingTarget);
      } else {
        setPendingFile(file);
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  });

  const { links } = device;
  useEffect(() => {
    store.setState({ isListening: true });
    if (!linksWithInitialLinkRead.has(links)) {
      linksWithInitialLinkRead.add(links);
      void links.getInitialLink().then(link => receiveLink(link));
    }
    return links.subscribe(link => receiveLink(link));
  }, [links, store]);

  function discardFile(file: FileRef) {
    setPendingFile(null);
    void device.files.removeFile(getLocalFileName(file));
  }

  return { pendingFile, attachFile, discardFile };
}
