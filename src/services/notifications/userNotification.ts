export interface UserNotification {
  title: string;
  body: string;
  /** The route that opens when the notification is tapped. */
  href: string;
}
