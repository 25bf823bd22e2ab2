import { ArziError, getErrorMessage } from '@arzi/domain';
import { z } from 'zod';

const TIMEOUT_MS = 10_000;

export const smtpSettingsSchema = z.object({
  host: z.string().min(1),
  port: z.int().positive().default(587),
  /** `none` is for a relay on the same private network. */
  encryption: z.enum(['starttls', 'tls', 'none']).default('starttls'),
  credentials: z.object({ user: z.string(), pass: z.string() }).optional(),
  from: z.email(),
});

interface EmailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface EmailGateway {
  /** Throws `provider-unavailable`. A retry passes the same `idempotencyKey`. */
  send(message: EmailMessage, idempotencyKey: string): Promise<void>;
}

export function createEmailGateway(
  settings: z.infer<typeof smtpSettingsSchema> | undefined,
): EmailGateway {
  return {
    async send(message, idempotencyKey) {
      if (settings === undefined) {
        throw new ArziError(
          'provider-unavailable',
          'No SMTP server is configured',
        );
      }
      const { host, port, encryption, credentials, from } = settings;
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        host,
        port,
        auth: credentials,
        secure: encryption === 'tls',
        requireTLS: encryption === 'starttls',
        ignoreTLS: encryption === 'none',
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      try {
        await transport.sendMail({
          ...message,
          from: { name: 'Arzi', address: from },
          // SMTP has no idempotency key, but mailboxes drop a repeated Message-ID.
          messageId: `<${idempotencyKey}@${from.split('@')[1]}>`,
        });
      } catch (error) {
        // A server's reply can quote the address, and this message is logged.
        const reason = getErrorMessage(error).replaceAll(message.to, '[to]');
        throw new ArziError(
          'provider-unavailable',
          `SMTP delivery through ${host} failed: ${reason}`,
        );
      }
    },
  };
}
