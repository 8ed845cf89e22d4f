const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 700;
const THEME_CHANGE_DURATION_MS = 250;

/** Saves the current screen to `screenshots/<name>-<scheme>-<width>.png` in both schemes and widths. */
export async function captureScreen(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
      await page.screenshot({ path: `screenshots/${name}-${colorScheme}-${viewport.width}.png` });
    }
  }
}
