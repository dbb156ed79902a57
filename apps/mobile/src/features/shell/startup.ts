import { loadAsync } from "expo-font";

import { recallAppearance, type Appearance } from "@/lib/appearance";
import { openBooks, type Books } from "@/lib/books";
import { createCell, type Cell } from "@/lib/cell";
import { claimSoleUse } from "@/lib/sole-use";
import { FONT_FILES } from "@/theme/typography";

export type Obstacle = "newer" | "unreadable" | "elsewhere";

type Startup =
  | { readonly status: "opening" }
  | { readonly status: "open"; readonly books: Books }
  | { readonly status: Obstacle; readonly appearance: Appearance };

/** Opens the books once, outside React, so that a screen's crash never opens them twice. */
export function startApp(): Cell<Startup> {
  const startup = createCell<Startup>({ status: "opening" });
  // The system's font stands in for one that fails to load.
  const fonts = loadAsync(FONT_FILES).catch(() => {});

  const stop = async (status: Obstacle): Promise<void> => {
    const [appearance] = await Promise.all([recallAppearance(), fonts]);
    if (startup.get().status !== "open") startup.set({ status, appearance });
  };

  claimSoleUse(() => void stop("elsewhere"))
    .then(openBooks)
    .then(
      (opened) =>
        opened.status === "open" ? fonts.then(() => startup.set(opened)) : stop(opened.status),
      () => stop("unreadable"),
    );
  return startup;
}
