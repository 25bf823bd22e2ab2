import {
  LANGUAGE_NAMES,
  LANGUAGES,
  localizeText,
  type Language,
  type Tenant,
} from '@arzi/domain';
import type { ReactNode } from 'react';
import { STYLES } from './styles';

interface PageProps {
  language: Language;
  title: string;
  /** Null when the address names no known tenant. */
  tenant: Tenant | null;
  children: ReactNode;
}

/** The layout of every public page. It needs no JavaScript. */
export function Page({ language, title, tenant, children }: PageProps) {
  const siteName = localizeText(tenant?.authorityName, language) || 'Arzi';
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} – ${siteName}`}</title>
        <style>{STYLES}</style>
      </head>
      <body>
        <header>
          <div>
            <span className="brand">
              <Logo />
              {siteName}
            </span>
            <nav>
              {(tenant?.languages ?? LANGUAGES).map(option => (
                <a
                  key={option}
                  href={`?lang=${option}`}
                  lang={option}
                  aria-current={option === language ? 'page' : undefined}
                >
                  {LANGUAGE_NAMES[option]}
                </a>
              ))}
            </nav>
          </div>
        </header>
        <main>{children}</main>
      </body>
    </html>
  );
}

function Logo() {
  return (
    <svg width="32" height="32" viewBox="0 0 32 32" aria-hidden="true">
      <rect width="32" height="32" rx="8" fill="#ffb800" />
      <path d="M9 7h9l5 5v13H9z" fill="#0f172a" />
      <path d="m12 17 3 3 5-6" fill="none" stroke="#ffb800" strokeWidth="2" />
    </svg>
  );
}
