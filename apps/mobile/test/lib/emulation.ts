import type { App } from "./app";

type Insets = Partial<Record<"top" | "right" | "bottom" | "left", number>>;

export const NOTCH = { top: 59, bottom: 34 };

export async function setInsets(app: App, insets: Insets) {
  const devTools = await app.context.newCDPSession(app.page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

export async function setTextSize(app: App, percent: number) {
  const devTools = await app.context.newCDPSession(app.page);
  await devTools.send("Page.enable");
  await devTools.send("Page.setFontSizes", { fontSizes: { standard: (16 * percent) / 100 } });
}
