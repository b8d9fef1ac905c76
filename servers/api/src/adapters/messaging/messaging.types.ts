export interface MailSender {
  sendMail: (message: { to: string; subject: string; text: string }) => Promise<void>;
}

export interface SmsSender {
  /** `to` is in E.164 format. */
  sendSms: (message: { to: string; text: string }) => Promise<void>;
}
