/** Returns the vessel's alerts, newest first: all of them, or those of `kind`. */
export async function listAlerts(vessel, kind?) {
  const response = await vessel.client
    .get('/alerts')
    .query({ vessel_id: vessel.id, limit: 200 })
    .expect(200);
  return response.body.items.filter((alert) => !kind || alert.kind === kind);
}
