import { chromium } from '@playwright/test';
import { findChromium } from '../dev/findChromium';

type SvgImage = { path: string; svg: string; size: number };

/** Writes each SVG as a square PNG of `size` pixels with a transparent background. */
export async function renderSvgFiles(images: SvgImage[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();

  for (const { path, svg, size } of images) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body>svg{position:fixed;inset:0;width:100%;height:100%}</style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}
