import type { Language, ServiceDefinition } from '@arzi/domain';
import { renderOutputPreviewContract } from '@arzi/domain/src/studio';
import { useEffect, useState } from 'react';
import useSWRImmutable from 'swr/immutable';
import { useServices } from '../app/contexts';
import { Button } from '../components/Button';
import { describeError } from '../components/describeError';
import { Loading, Notice } from '../components/states';

const RENDER_DELAY_MS = 1200;
const PREVIEW_ERRORS = {
  'definition-invalid':
    'The preview returns when the marked settings are corrected.',
};

function useDebouncedValue<T>(value: T): T {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

function PdfFrame({ pdfBase64 }: { pdfBase64: string }) {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const bytes = Uint8Array.from(atob(pdfBase64), character =>
      character.charCodeAt(0),
    );
    const objectUrl = URL.createObjectURL(
      new Blob([bytes], { type: 'application/pdf' }),
    );
    setUrl(objectUrl);
    return () => URL.revokeObjectURL(objectUrl);
  }, [pdfBase64]);

  return (
    url && (
      <>
        {/* A new frame for each URL, because changing `src` adds to the browser's history. */}
        <iframe
          key={url}
          title="Sample document"
          src={`${url}#toolbar=0&navpanes=0&view=FitH`}
        />
        <a className="button secondary" href={url} download="sample.pdf">
          Download the sample
        </a>
      </>
    )
  );
}

export function DocumentPreview({
  definition,
  language,
}: {
  definition: ServiceDefinition;
  language: Language;
}) {
  const { call } = useServices();
  const definitionJson = JSON.stringify(useDebouncedValue(definition));
  const { data, error, isValidating, mutate } = useSWRImmutable(
    ['outputPreview', definitionJson, language],
    () => call(renderOutputPreviewContract, { definitionJson, language }),
    { keepPreviousData: true },
  );
  return (
    <div className="preview-document stack" aria-busy={isValidating}>
      {error ? (
        <>
          <Notice tone="attention">
            {describeError(error, PREVIEW_ERRORS)}
          </Notice>
          <Button isBusy={isValidating} onClick={() => mutate()}>
            Try again
          </Button>
        </>
      ) : data ? (
        <PdfFrame pdfBase64={data.pdfBase64} />
      ) : (
        <Loading />
      )}
    </div>
  );
}
