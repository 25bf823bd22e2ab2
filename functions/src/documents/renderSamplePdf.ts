import { getCalendarDate } from '@arzi/domain';
import type { Context } from '../core/context';
import { createPdfContent } from './createPdfContent';
import { createSampleSource, type SampleRequest } from './createSampleSource';
import { DOCUMENT_TEXTS } from './texts';

/** The service's output with a watermark, no signature and a QR that verifies nothing. */
export function renderSamplePdf(
  context: Context,
  request: SampleRequest,
): Promise<Uint8Array> {
  const { tenant, language } = request;
  const source = createSampleSource(
    request,
    getCalendarDate(context.now, tenant.timeZone),
  );
  const url = `${tenant.baseUrl}/d/sample`;
  return context.providers.documentEngine.renderPdf({
    ...createPdfContent(source, { url, qrContent: url }),
    signature: null,
    watermark: DOCUMENT_TEXTS[language].sample,
  });
}
