import { expect } from "vitest";

import { journey } from "../lib/journey";

const LIGHT = "rgb(255, 255, 255)";
const DARK = "rgb(22, 22, 22)";

const CASES = [
  { colorScheme: "light", saved: { language: "ja", theme: "dark" }, ground: DARK },
  { colorScheme: "dark", saved: { language: "fr", theme: "light" }, ground: LIGHT },
  { colorScheme: "dark", saved: { language: "hi", theme: "system" }, ground: DARK },
] as const;

for (const { colorScheme, saved, ground } of CASES) {
  const name = `the ${saved.theme} theme shows on a ${colorScheme} device before the bundle runs`;
  journey(name, { colorScheme }, async ({ app: { page } }) => {
    await page.addInitScript(
      (json) => localStorage.setItem("panetally.appearance", json),
      JSON.stringify(saved),
    );
    await page.route("**/*.js", (route) => route.fulfill({ contentType: "text/javascript" }));
    await page.goto("/");

    const html = page.locator("html");
    expect(await html.getAttribute("lang")).toBe(saved.language);
    expect(await html.evaluate((root) => getComputedStyle(root).backgroundColor)).toBe(ground);
  });
}
