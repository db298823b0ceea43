import { Inject, Injectable, Logger, ServiceUnavailableException } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';

import { CONFIG, type Config } from '../config/config';

/** The library's own run to minutes, long after the app has given up at 15 s. The URL's query can set others. */
const TIMEOUTS = { dnsTimeout: 5000, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 12_000 };

@Injectable()
export class MailService {
  private readonly transport?: Transporter;

  constructor(@Inject(CONFIG) private readonly config: Config) {
    if (config.SMTP_URL) this.transport = createTransport({ url: config.SMTP_URL, ...TIMEOUTS });
  }

  /** Answers where the code went. Production refuses to start without mail, so it never prints one. */
  async sendCode(email: string, code: string, minutesValid: number): Promise<'email' | 'console'> {
    if (!this.transport) {
      console.log(`Sign-in code for ${email}: ${code}`);
      return 'console';
    }
    try {
      await this.transport.sendMail({
        from: this.config.MAIL_FROM,
        to: email,
        subject: 'Your Voice Planner sign-in code',
        text: `Your sign-in code is ${code}.\n\nIt works once, for ${minutesValid} minutes. If you did not ask for it, ignore this email.\n`,
      });
      return 'email';
    } catch (error) {
      Logger.error(`The mail server did not take a message (${(error as NodeJS.ErrnoException).code}).`);
      throw new ServiceUnavailableException('The code could not be sent. Try again in a moment.');
    }
  }
}
