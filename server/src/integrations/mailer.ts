export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** The display name of the sender. The address is always the server's own. */
  senderName?: string;
  replyTo?: string;
  headers?: Record<string, string>;
  attachments?: { filename: string; content: string | Buffer; contentType: string }[];
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}
