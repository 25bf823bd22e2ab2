import { idSchema } from '@arzi/domain';
import type { Request, Response } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import { renderToStaticMarkup } from 'react-dom/server';
import { getFakeESignSession, type FakeESignSession } from './fakeESign';

const STYLES = `
  body { margin: 0; padding: 20px; font: 16px/1.5 system-ui, sans-serif; color: #1f2937; background: #f3f4f6 }
  main { padding: 20px; border-radius: 12px; background: #fff }
  h1 { margin: 0; font-size: 20px }
  dt { margin-top: 12px; font-size: 13px; color: #4b5563 }
  dd { margin: 0; font-weight: 600; overflow-wrap: anywhere }
  button { width: 100%; margin-top: 8px; padding: 14px; border: 1px solid #1d4ed8; border-radius: 8px; font: inherit; color: #1d4ed8; background: #fff }
  button[value=signed] { color: #fff; background: #1d4ed8 }`;

// The browser preview cannot observe a frame's navigation, so a framed page reports it.
const RETURN_SCRIPT = `
  const { returnUrl } = document.currentScript.dataset;
  if (parent === window) location.href = returnUrl;
  else parent.postMessage({ navigationUrl: returnUrl }, '*');`;

function SigningForm({ session }: { session: FakeESignSession }) {
  return (
    <main>
      <h1>E-sign sandbox</h1>
      <p>A test page. It makes no legal signature.</p>
      <dl>
        <dt>Signer</dt>
        <dd>{session.signerName}</dd>
        <dt>Document</dt>
        <dd>{session.description}</dd>
      </dl>
      <form method="post">
        <button name="status" value="signed">
          Sign
        </button>
        <button name="status" value="failed">
          Simulate a failure
        </button>
        <button name="status" value="started">
          Cancel
        </button>
      </form>
    </main>
  );
}

/** The fake provider's page. A post records the signer's answer and returns to the app. */
export async function serveESignSandbox(
  firestore: Firestore,
  request: Request,
  response: Response,
): Promise<void> {
  const reference = idSchema.safeParse(request.query.reference).data;
  const snapshot =
    reference && (await getFakeESignSession(firestore, reference).get());
  if (!snapshot || !snapshot.exists) {
    response.status(404).type('text').send('reference names no session');
    return;
  }
  const session = snapshot.data() as FakeESignSession;
  const isAnswer = request.method === 'POST';
  if (isAnswer) {
    await snapshot.ref.update({ status: request.body.status });
  }
  const markup = renderToStaticMarkup(
    <html lang="en">
      <head>
        <title>E-sign sandbox</title>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <style>{STYLES}</style>
      </head>
      <body>
        {isAnswer ? (
          <script data-return-url={session.returnUrl}>{RETURN_SCRIPT}</script>
        ) : (
          <SigningForm session={session} />
        )}
      </body>
    </html>,
  );
  response.send(`<!doctype html>${markup}`);
}
