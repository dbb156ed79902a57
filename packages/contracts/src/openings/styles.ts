export type Hinge = "left" | "right" | "top" | "bottom";

type StyleKind = "pane" | "fixed" | "casement" | "awning" | "sliding" | "door" | "run";

export type StyleGeometry = {
  readonly kind: StyleKind;
  readonly panelCount: number;
  readonly hinge: Hinge | null;
};

export const OPENING_STYLES = [
  "pane",
  "fixed",
  "casementLeft",
  "casementRight",
  "awningTop",
  "awningBottom",
  "sliding2",
  "sliding3",
  "sliding4",
  "doorLeft",
  "doorRight",
  "run2",
  "run3",
  "run4",
  "run5",
  "run6",
] as const;
export type OpeningStyle = (typeof OPENING_STYLES)[number];

export const DEFAULT_STYLE: OpeningStyle = "pane";

export const STYLE_GEOMETRIES: Readonly<Record<OpeningStyle, StyleGeometry>> = {
  pane: { kind: "pane", panelCount: 1, hinge: null },
  fixed: { kind: "fixed", panelCount: 1, hinge: null },
  casementLeft: { kind: "casement", panelCount: 1, hinge: "left" },
  casementRight: { kind: "casement", panelCount: 1, hinge: "right" },
  awningTop: { kind: "awning", panelCount: 1, hinge: "top" },
  awningBottom: { kind: "awning", panelCount: 1, hinge: "bottom" },
  sliding2: { kind: "sliding", panelCount: 2, hinge: null },
  sliding3: { kind: "sliding", panelCount: 3, hinge: null },
  sliding4: { kind: "sliding", panelCount: 4, hinge: null },
  doorLeft: { kind: "door", panelCount: 1, hinge: "left" },
  doorRight: { kind: "door", panelCount: 1, hinge: "right" },
  run2: { kind: "run", panelCount: 2, hinge: null },
  run3: { kind: "run", panelCount: 3, hinge: null },
  run4: { kind: "run", panelCount: 4, hinge: null },
  run5: { kind: "run", panelCount: 5, hinge: null },
  run6: { kind: "run", panelCount: 6, hinge: null },
};
