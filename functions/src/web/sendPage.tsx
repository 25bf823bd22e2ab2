import { LANGUAGES, type Language, type Tenant } from '@arzi/domain';
import type { Request, Response } from 'express';
import type { ReactElement } from 'react';
import { createFontRules } from './fonts';

/** `?lang=`, else the browser's preference, else the tenant's first language. */
export function choosePageLanguage(
  request: Request,
  tenant: Tenant | null,
): Language {
  const languages = tenant?.languages ?? [...LANGUAGES];
  const findLanguage = (code: unknown) =>
    languages.find(language => language === code);
  return (
    findLanguage(request.query.lang) ??
    findLanguage(request.acceptsLanguages(languages)) ??
    languages[0] ??
    'en'
  );
}

export async function sendPage(
  response: Response,
  page: ReactElement,
): Promise<void> {
  // Loaded on first use, so that other functions start without it.
  const { renderToStaticMarkup } = await import('react-dom/server');
  const markup = renderToStaticMarkup(
    <>
      {page}
      {/* React moves a style that has a precedence into the page's head. */}
      <style href="fonts" precedence="default">
        {createFontRules(response.req.path)}
      </style>
    </>,
  );
  response
    .set({
      'Content-Security-Policy':
        "default-src 'none'; img-src data:; style-src 'unsafe-inline'; font-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      Vary: 'Accept-Language',
    })
    .type('html')
    .send(`<!doctype html>${markup}`);
}
