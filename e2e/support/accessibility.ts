const MIN_TARGET_SIZE_PT = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'searchbox', 'switch', 'tab', 'textbox'];

/** A `Pressable` has a `tabindex` even without a role. Inactive screens are `aria-hidden`. */
const CONTROL_SELECTOR = ':is([tabindex], button, input, textarea):not([aria-hidden=true] *)';

function getControls(page) {
  return page.locator(CONTROL_SELECTOR).filter({ visible: true });
}

/** Returns the HTML of each control that lacks a control role or an accessible name. */
export async function findUnlabelledControls(page) {
  const labelledControls = await CONTROL_ROLES.map((role) => page.getByRole(role, { name: /\S/ }))
    .reduce((union, locator) => union.or(locator))
    .elementHandles();
  return getControls(page).evaluateAll(
    (controls, excludedControls) =>
      controls
        .filter((control) => !excludedControls.includes(control))
        .map((control) => control.outerHTML),
    labelledControls,
  );
}

/** Returns the HTML of each control whose width or height is below `MIN_TARGET_SIZE_PT`. */
export function findUndersizedControls(page) {
  return getControls(page).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.outerHTML),
    MIN_TARGET_SIZE_PT,
  );
}
