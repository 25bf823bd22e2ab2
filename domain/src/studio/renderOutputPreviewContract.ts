import { z } from 'zod';
import { defineContract } from '../common/contract';
import { languageSchema } from '../common/language';

/** Renders an unpublished definition's document with sample answers. */
export const renderOutputPreviewContract = defineContract({
  name: 'renderOutputPreview',
  request: z.object({ definitionJson: z.string(), language: languageSchema }),
  response: z.object({ pdfBase64: z.string() }),
});
