import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createEmailGateway, smtpSettingsSchema } from './email';

const message = {
  to: 'asha@example.test',
  subject: 'Reply needed',
  text: 'पाटील',
};
const credentials = { user: 'arzi', pass: 'test-password' };

let server;
let receivedMails;

beforeEach(async () => {
  receivedMails = [];
  server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, respond) =>
      password === credentials.pass
        ? respond(null, { user: username })
        : respond(new Error('Invalid credentials')),
    onRcptTo: ({ address }, _session, respond) =>
      respond(
        address === message.to ? null : new Error(`No mailbox ${address}`),
      ),
    async onData(stream, { envelope }, respond) {
      receivedMails.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      respond();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});
afterEach(() => new Promise(resolve => server.close(resolve)));

function createGateway(overrides = {}) {
  return createEmailGateway(
    smtpSettingsSchema.parse({
      host: '127.0.0.1',
      port: server.server.address().port,
      encryption: 'none',
      credentials,
      from: 'alerts@arzi.test',
      ...overrides,
    }),
  );
}

test('delivers Unicode text to the recipient', async () => {
  await createGateway().send(message, 'job1');

  expect(receivedMails).toEqual([
    {
      recipients: [message.to],
      source: expect.stringContaining(
        Buffer.from(message.text).toString('base64'),
      ),
    },
  ]);
});

test('derives the Message-ID from idempotencyKey', async () => {
  await createGateway().send(message, 'job1');

  expect(receivedMails[0].source).toContain('Message-ID: <job1@arzi.test>');
});

test('a line break in the subject adds no header', async () => {
  await createGateway().send(
    { ...message, subject: 'Hello\r\nBcc: other@example.test' },
    'job1',
  );

  expect(receivedMails[0].source).not.toMatch(/^Bcc:/m);
});

test('by default refuses a server that offers no encryption', async () => {
  await expect(
    createGateway({ encryption: undefined }).send(message, 'job1'),
  ).rejects.toMatchObject({ code: 'provider-unavailable' });
  expect(receivedMails).toEqual([]);
});

test('reports a refused recipient without the address', async () => {
  await expect(
    createGateway().send({ ...message, to: 'nobody@example.test' }, 'job1'),
  ).rejects.toThrow('No mailbox [to]');
});

test('is unavailable without settings', async () => {
  await expect(
    createEmailGateway(undefined).send(message, 'job1'),
  ).rejects.toMatchObject({ code: 'provider-unavailable' });
});
