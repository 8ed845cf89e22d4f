import { findUndersizedControls, findUnlabelledControls } from './support/accessibility';
import { postLevels, startSession } from './support/bunkering';
import { expect, getButton, test } from './support/test';
import { addVoyagingVessel } from './support/voyages';

// Each tab's name, with a text that appears once its data has loaded.
const APP_TABS = {
  Map: 'Sea Tern',
  Alerts: 'Low fuel',
  Reports: '-week trend',
  Settings: 'Push notifications',
  Fleet: 'Used today',
};
const VESSEL_TABS = {
  Overview: 'Fuel on board',
  Map: 'Last 24 h',
  Consumption: 'Where the fuel went',
  Alerts: 'Low fuel',
  Maintenance: 'Main port',
  Bunkering: 'Tanjung Priok',
};

/** An inactive tab stays visible to Playwright, behind the active one and `aria-hidden`. */
function getActiveText(page, text) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden=true] *)')).first();
}

async function expectAccessibleControls(page) {
  await expect.poll(() => findUnlabelledControls(page)).toEqual([]);
  expect(await findUndersizedControls(page)).toEqual([]);
}

async function expectOfflineLabel(page) {
  const offlineLabel = getActiveText(page, 'Offline, last updated');
  await page.context().setOffline(true);
  await expect(offlineLabel).toBeVisible();
  await page.context().setOffline(false);
  await expect(offlineLabel).toBeHidden();
}

function checkScreen(page, screenName, loadedText) {
  return test.step(screenName, async () => {
    await getActiveText(page, loadedText).waitFor();
    await expectAccessibleControls(page);
    await expectOfflineLabel(page);
  });
}

async function checkTabs(page, groupName, loadedTextsByTab) {
  for (const [name, loadedText] of Object.entries(loadedTextsByTab)) {
    await page.getByRole('tab', { name }).click();
    await checkScreen(page, `${groupName}: ${name}`, loadedText);
  }
}

test('every main screen has named 44 pt controls and an offline label', async ({
  page,
  company,
  openApp,
}) => {
  const vessel = await addVoyagingVessel(company, { dayCount: 1 });
  await postLevels(vessel, [90]);
  await startSession(company, vessel);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp();

  await checkTabs(page, 'App', APP_TABS);
  await getButton(page, /Sea Tern.+Offshore supply/).click();
  await checkTabs(page, 'Vessel', VESSEL_TABS);
  await getButton(page, 'Tanjung Priok').click();
  await checkScreen(page, 'Bunker session', 'Delivered so far');
});
