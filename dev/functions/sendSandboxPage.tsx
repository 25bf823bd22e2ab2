import type { Response } from 'express';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

const STYLES = `
  body { margin: 0; padding: 20px; font: 16px/1.5 system-ui, sans-serif; color: #1f2937; background: #f3f4f6 }
  main { padding: 20px; border-radius: 12px; background: #fff }
  h1 { margin: 0; font-size: 20px }
  dt { margin-top: 12px; font-size: 13px; color: #4b5563 }
  dd { margin: 0; font-weight: 600; overflow-wrap: anywhere }
  label { display: block; margin-top: 16px }
  button { width: 100%; margin-top: 8px; padding: 14px; border: 1px solid #1d4ed8; border-radius: 8px; font: inherit; color: #1d4ed8; background: #fff }
  button.primary { color: #fff; background: #1d4ed8 }`;

// The browser preview cannot observe a frame's navigation, so a framed page reports it.
const RETURN_SCRIPT = `
  const { returnUrl } = document.currentScript.dataset;
  if (parent === window) location.href = returnUrl;
  else parent.postMessage({ navigationUrl: returnUrl }, '*');`;

export function ReturnScript({ returnUrl }: { returnUrl: string }) {
  return <script data-return-url={returnUrl}>{RETURN_SCRIPT}</script>;
}

/** Sends a page of a fake provider. */
export function sendSandboxPage(
  response: Response,
  title: string,
  body: ReactElement,
): void {
  const markup = renderToStaticMarkup(
    <html lang="en">
      <head>
        <title>{title}</title>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <style>{STYLES}</style>
      </head>
      <body>{body}</body>
    </html>,
  );
  response.send(`<!doctype html>${markup}`);
}
