import { readFileSync } from "node:fs";
import { join } from "node:path";

import colors from "../../apps/mobile/assets/mark-colors.json";
import { launchChromium } from "../../test/lib/chromium";

type Picture = {
  readonly pixels: number;
  /** The mark's width, in percent of the picture's. */
  readonly share: number;
  readonly ink: string;
  readonly ground?: string;
  readonly corner?: string;
};

const ASSETS = join(import.meta.dirname, "../../apps/mobile/assets");
const MARK = readFileSync(join(ASSETS, "mark.svg"), "utf8");

const PICTURES: Readonly<Record<string, Picture>> = {
  icon: { pixels: 1024, share: 68, ...colors.icon },
  // Android may crop to a circle 61% as wide, and tints this same picture for a themed icon.
  "adaptive-icon": { pixels: 1024, share: 44, ink: colors.icon.ink },
  "notification-icon": { pixels: 96, share: 100, ink: "white" },
  "splash-light": { pixels: 512, share: 100, ink: colors.light.ink },
  "splash-dark": { pixels: 512, share: 100, ink: colors.dark.ink },
  favicon: { pixels: 48, share: 84, corner: "20%", ...colors.icon },
};

const browser = await launchChromium();
const page = await browser.newPage();
for (const [name, picture] of Object.entries(PICTURES)) {
  const { pixels, share, ink, ground = "none", corner = "0" } = picture;
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; }
      div { color: ${ink}; background: ${ground}; border-radius: ${corner}; }
      svg { width: ${share}%; }
    </style>
    <div>${MARK}</div>`);
  await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true });
  console.log(`${name}.png`);
}
await browser.close();
