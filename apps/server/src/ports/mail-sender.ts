export interface MailContent {
  subject: string;
  text: string;
}

export interface MailMessage extends MailContent {
  to: string;
}

export interface MailSender {
  /** Resolves when the relay has accepted `message`. */
  sendMail: (message: MailMessage) => Promise<void>;
}
