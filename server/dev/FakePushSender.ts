import type { PushSender } from '../src/notifications/pushSender.js';

/** Records messages in memory instead of sending them. */
export class FakePushSender implements PushSender {
  readonly messages: { token: string; title: string; body: string }[] = [];

  send(token: string, title: string, body: string): Promise<void> {
    this.messages.push({ token, title, body });
    return Promise.resolve();
  }
}
