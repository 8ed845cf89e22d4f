import { dispatchAlertJob } from '../../src/alerts/notifications.js';
import { createContext } from '../../src/dependencies.js';
import { listAlerts, postLevels } from './alerts.js';
import { db, dependencies, pushSender, smtpSink } from './server.js';

export const getPushToken = (user) => `push-${user.user_id}`;
export const listPushedTokens = () => pushSender.messages.map(({ token }) => token).sort();
export const listEmailedAddresses = () => smtpSink.emails.map(({ to }) => to).sort();

export function registerPushToken(user) {
  return db
    .updateTable('sessions')
    .set({ push_token: getPushToken(user) })
    .where('user_id', '=', user.user_id)
    .execute();
}

/** Raises `low_fuel` and queues the jobs of its recipients without running them. */
export async function dispatchAlert(vessel) {
  await postLevels(vessel, [55]);
  const [{ id: alertId }] = await listAlerts(vessel);
  await dispatchAlertJob.run(createContext(dependencies), { alertId });
  return alertId;
}

export function clearSentMessages() {
  pushSender.messages.length = 0;
  smtpSink.emails.length = 0;
}
