/** @jsxRuntime automatic */
import { renderToStaticMarkup } from 'react-dom/server';
import type { InboxMessages } from './listInboxMessages';

const REFRESH_INTERVAL_SECONDS = 5;
// The Auth emulator has no reset form; it reads the password from the link.
const RESET_PASSWORD = 'new-password';

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 720px; margin: 32px auto; padding: 0 20px }
  article { margin: 12px 0; padding: 12px 16px; border: 1px solid #94a3b8; border-radius: 12px }
  p { margin: 4px 0; white-space: pre-wrap; overflow-wrap: anywhere }
`;

function InboxPage({ authLinks, messages }: InboxMessages) {
  return (
    <html lang="en">
      <head>
        <title>Arzi development inbox</title>
        <meta httpEquiv="refresh" content={String(REFRESH_INTERVAL_SECONDS)} />
        <style>{STYLES}</style>
      </head>
      <body>
        <h1>Development inbox</h1>
        {authLinks.length + messages.length === 0 && (
          <p>Nothing yet. Sign-in codes, SMS and e-mails appear here.</p>
        )}
        {authLinks.map(({ email, requestType, oobLink }) => (
          <article key={oobLink}>
            <small>auth to {email}</small>
            <p>
              <a href={`${oobLink}&newPassword=${RESET_PASSWORD}`}>
                {requestType === 'PASSWORD_RESET'
                  ? `Reset the password to "${RESET_PASSWORD}"`
                  : 'Confirm this address'}
              </a>
            </p>
          </article>
        ))}
        {messages.map(({ provider, recipient, text, at }, index) => (
          <article key={index}>
            <small>
              {provider} to {recipient}, {new Date(at).toLocaleString('en-IN')}
            </small>
            <p>{text}</p>
          </article>
        ))}
      </body>
    </html>
  );
}

export function renderInboxPage(inbox: InboxMessages): string {
  return `<!doctype html>${renderToStaticMarkup(<InboxPage {...inbox} />)}`;
}
