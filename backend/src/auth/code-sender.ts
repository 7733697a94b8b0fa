import { type Language, formatContact, isEmailContact } from '@fleet/contracts';
import axios from 'axios';
import { type Transporter, createTransport } from 'nodemailer';
import { ApiError } from '../common/api-error';
import type { Environment } from '../settings/settings';

export interface CodeMessage {
  contact: string;
  code: string;
  language: Language;
}

export abstract class CodeSender {
  abstract send(message: CodeMessage): Promise<void>;
}

/** For the demo, where nobody is ever sent a text or an email. */
export class TerminalCodeSender extends CodeSender {
  async send({ contact, code }: CodeMessage): Promise<void> {
    process.stderr.write(`Sign-in code for ${formatContact(contact)}: ${code}\n`);
  }
}

const timeoutMs = 10_000;

const wording = {
  en: (code: string) => ({
    subject: 'Your sign-in code',
    text: `${code} is your Ride Sharing Fleet code. Never share it.`,
  }),
  ar: (code: string) => ({
    subject: 'كود تسجيل الدخول',
    text: `${code} هو كود Ride Sharing Fleet. لا تشاركه مع أحد.`,
  }),
};

/** Email by SMTP, and texts through the operator's own HTTP gateway. */
export class GatewayCodeSender extends CodeSender {
  private readonly mailer?: Transporter;

  constructor(private readonly env: Environment) {
    super();
    if (!env.SMTP_URL) return;
    const url = new URL(env.SMTP_URL);
    for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
      url.searchParams.set(name, String(timeoutMs));
    }
    this.mailer = createTransport(url.href);
  }

  async send({ contact, code, language }: CodeMessage): Promise<void> {
    const { subject, text } = wording[language](code);
    const { SMTP_FROM: from, SMS_GATEWAY_URL: gateway, SMS_GATEWAY_TOKEN: token } = this.env;
    if (isEmailContact(contact)) {
      if (!this.mailer) throw new ApiError('usePhone');
      await this.mailer.sendMail({ from, to: { name: '', address: contact }, subject, text });
    } else {
      if (!gateway) throw new ApiError('useEmail');
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      await axios.post(
        gateway,
        { to: contact, text },
        { headers, timeout: timeoutMs, maxRedirects: 0 },
      );
    }
  }
}
