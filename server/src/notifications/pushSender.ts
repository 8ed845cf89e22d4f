export interface PushSender {
  /** `token` is the APNs or FCM device token that the app registered. */
  send(token: string, title: string, body: string): Promise<void>;
}
