import { STYLE_GEOMETRIES, type OpeningStyle } from "../openings/styles";
import type { PartLength } from "./records";

type TemplatePartName =
  | "frameRail"
  | "frameJamb"
  | "sashRail"
  | "stile"
  | "channel"
  | "pane"
  | "roller"
  | "hinge"
  | "handle";

/** It has no material and no allowance, because both depend on the profile system. */
export type TemplatePart = {
  readonly name: TemplatePartName;
  /** A whole number, not thousandths. */
  readonly count: number;
  readonly lengths: ReadonlyArray<Omit<PartLength, "allowance">>;
};

export function listTemplateParts(style: OpeningStyle): ReadonlyArray<TemplatePart> {
  const { kind, panelCount } = STYLE_GEOMETRIES[style];
  const width = { side: "width", divisor: 1 } as const;
  const panelWidth = { side: "width", divisor: panelCount } as const;
  const height = { side: "height", divisor: 1 } as const;

  const listFrameParts = (railCount: number): ReadonlyArray<TemplatePart> => [
    { name: "frameRail", count: railCount, lengths: [width] },
    { name: "frameJamb", count: 2, lengths: [height] },
  ];
  const sashParts: ReadonlyArray<TemplatePart> = [
    { name: "sashRail", count: 2 * panelCount, lengths: [panelWidth] },
    { name: "stile", count: 2 * panelCount, lengths: [height] },
  ];
  const panes: TemplatePart = { name: "pane", count: panelCount, lengths: [panelWidth, height] };
  const listHardware = (hingeCount: number): ReadonlyArray<TemplatePart> => [
    { name: "hinge", count: hingeCount, lengths: [] },
    { name: "handle", count: 1, lengths: [] },
  ];

  switch (kind) {
    case "pane":
      return [panes];
    case "fixed":
      return [...listFrameParts(2), panes];
    case "casement":
    case "awning":
      return [...listFrameParts(2), ...sashParts, panes, ...listHardware(2)];
    case "door":
      // A door frame has a head and no sill.
      return [...listFrameParts(1), ...sashParts, panes, ...listHardware(3)];
    case "sliding":
      return [
        ...listFrameParts(2),
        ...sashParts,
        panes,
        { name: "roller", count: 2 * panelCount, lengths: [] },
      ];
    case "run":
      return [{ name: "channel", count: 2, lengths: [width] }, panes];
  }
}
