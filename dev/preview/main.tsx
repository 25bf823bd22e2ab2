import { createRoot } from 'react-dom/client';
import { loadFonts } from './loadFonts';
import { PhoneFrame } from './PhoneFrame';
import { PreviewApp } from './PreviewApp';
import { parsePreviewOptions } from './previewOptions';

const MAX_PHONE_WIDTH = 600;

async function renderPreview() {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with id "root"');
  }
  const options = parsePreviewOptions(window.location.search);
  await loadFonts();
  createRoot(container).render(
    window.innerWidth > MAX_PHONE_WIDTH ? (
      <PhoneFrame options={options} />
    ) : (
      <>
        <PreviewApp options={options} />
        <div className="status-bar" aria-hidden>
          9:41
        </div>
      </>
    ),
  );
}

void renderPreview();
