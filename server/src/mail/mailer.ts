export interface Mail {
  to: string;
  subject: string;
  /** Always plain text, so nothing that a user typed can become markup. */
  text: string;
  attachments?: { filename: string; contentType: string; content: string }[];
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

/** Shorter than the app's 15 s, so a dead mail server gets its own message. */
const PATIENCE_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  return {
    async send({ to, ...mail }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
      });
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } });
    },
  };
}
