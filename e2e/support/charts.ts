/** Scrolls to `chart` and keeps it pressed at `x` until `page.mouse.up()`. */
export async function holdChart(page, chart, x) {
  // Scroll anchoring scrolls on a viewport change, which would cancel the press.
  await page.addStyleTag({ content: '* { overflow-anchor: none; scroll-margin-top: 56px }' });
  await chart.evaluate((element) => element.scrollIntoView());
  await chart.hover({ position: { x, y: 60 } });
  await page.mouse.down();
}
