import { startSession } from './support/bunkering';
import { buildFlow, buildHours, buildLevel, buildPosition, getMinutesAgo } from './support/company';
import { changeRole, getSheetButton, removeMember, submitSignIn } from './support/team';
import { expect, getButton, getVisibleText, test } from './support/test';

const EDIT_CONTROL_NAME =
  /^(Vessel menu|Acknowledge|Add|Delete|Edit|End|Record|Register|Remove|Start)\b/;

/** `loadedText` appears once the view has its data. `ownerControl` is one of its edit controls. */
const VESSEL_VIEWS = [
  { tab: 'Overview', loadedText: 'Fuel on board', ownerControl: 'Vessel menu' },
  { tab: 'Map', loadedText: '7 days', ownerControl: 'Vessel menu' },
  { tab: 'Bunkering', loadedText: 'Tanjung Priok', ownerControl: 'Start session' },
  { tab: 'Consumption', loadedText: 'Fuel used', ownerControl: 'Vessel menu' },
  { tab: 'Alerts', loadedText: 'Low fuel', ownerControl: 'Acknowledge' },
  { tab: 'Maintenance', loadedText: 'Main port', ownerControl: 'Record service' },
  { tab: 'Maintenance', section: 'Notes', loadedText: 'Change filters', ownerControl: 'Add note' },
];

async function addVesselWithActivity(company) {
  const vessel = await company.addVessel({ tanks: [{}, { name: '1 Stbd' }] });
  const readings = [
    ...vessel.tanks.map((tank) => buildLevel(tank, 55)),
    buildFlow(vessel.engine, 100),
    buildHours(vessel.engine, 1200),
    buildPosition(),
  ];
  await vessel.postHistory([10, 0].map((minutes) => ({ ts: getMinutesAgo(minutes), readings })));
  await company.sendRequest('POST', `${vessel.path}/notes`, { text: 'Change filters' });
  await startSession(company, vessel, { tank_ids: [vessel.tank.id], port: 'Tanjung Priok' });
  return vessel;
}

async function openView(page, { tab, section, loadedText }) {
  await page.getByRole('tab', { name: tab }).click();
  if (section) await page.getByRole('radio', { name: section }).click();
  await getVisibleText(page, loadedText).waitFor();
}

function getEditControls(page) {
  return getButton(page, EDIT_CONTROL_NAME).or(page.getByRole('checkbox'));
}

test('an owner has edit controls on every vessel tab', async ({ page, company, openApp }) => {
  await openApp((await addVesselWithActivity(company)).path);

  for (const view of VESSEL_VIEWS) {
    await openView(page, view);
    await expect(getEditControls(page).and(getButton(page, view.ownerControl))).toBeVisible();
  }
});

test('a viewer has no edit control on any vessel tab', async ({ page, company, openApp }) => {
  const vessel = await addVesselWithActivity(company);
  await openApp(vessel.path, await company.addColleague('viewer'));

  for (const view of VESSEL_VIEWS) {
    await openView(page, view);
    await expect(getEditControls(page), view.tab).toHaveCount(0);
  }
});

test("a viewer's direct write is refused", async ({ request, apiUrl, company }) => {
  const vessel = await company.addVessel();
  const { token } = await company.addColleague('viewer');

  const response = await request.delete(apiUrl + vessel.path, {
    headers: { Authorization: `Bearer ${token}` },
  });

  expect(response.status()).toBe(403);
  expect((await company.sendRequest('GET', '/vessels')).items).toHaveLength(1);
});

test("a demoted owner's controls disappear", async ({ page, company, openApp }) => {
  const vessel = await company.addVessel();
  const colleague = await company.addColleague('owner');
  await openApp(vessel.path, colleague);
  await getButton(page, 'Vessel menu').waitFor();

  await changeRole(company, colleague, 'viewer');

  await expect(getEditControls(page)).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Sea Tern' })).toBeVisible();
});

test('an owner removes a member', async ({ page, company, openApp }) => {
  await company.addColleague('member', 'Chief engineer');
  await openApp('/team');

  await getButton(page, 'Chief engineer').click();
  await getButton(page, 'Remove from team').click();
  await getSheetButton(page, 'Remove').click();

  await expect(getVisibleText(page, 'It’s just you so far')).toBeVisible();
});

test("a removed member's app returns to Sign in", async ({ page, company, openApp }) => {
  const colleague = await company.addColleague('member');
  await openApp('/account/name', colleague);
  // Unsaved input must not keep the screen open.
  await page.getByRole('textbox').fill('Chief engineer');

  await removeMember(company, colleague);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a removed member who signs in is told that they have no company', async ({
  page,
  company,
}) => {
  const colleague = await company.addColleague('member');
  await removeMember(company, colleague);
  await page.goto('/');

  await submitSignIn(page, colleague);

  await expect(getVisibleText(page, 'You’re not in a company')).toBeVisible();
});
