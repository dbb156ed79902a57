export type Scheme = "light" | "dark";

/** Colour is only used where it means something. */
export type Tone = "neutral" | "danger" | "warning" | "success" | "info";

export type Palette = {
  readonly scheme: Scheme;
  readonly screen: string;
  readonly card: string;
  readonly text: string;
  /** Text on the filled button. */
  readonly inverse: string;
  readonly quiet: string;
  readonly hairline: string;
  readonly outline: string;
  readonly backdrop: string;
  readonly ink: Readonly<Record<Tone, string>>;
  readonly tint: Readonly<Record<Tone, string>>;
  /** For the drawing of an opening. */
  readonly drawing: Readonly<Record<"frame" | "glass" | "dimension", string>>;
  /** For the diagram of a sheet or a bar. */
  readonly diagram: Readonly<
    Record<"line" | "piece" | "offcut" | "hatch" | "cut" | "background", string>
  >;
};

export const palettes: Readonly<Record<Scheme, Palette>> = {
  light: {
    scheme: "light",
    screen: "#ffffff",
    card: "#ffffff",
    text: "#262626",
    inverse: "#fafafa",
    quiet: "#0000000a",
    hairline: "#00000014",
    outline: "#949494",
    backdrop: "#00000066",
    ink: {
      neutral: "#686868",
      danger: "#c10007",
      warning: "#bb4d00",
      success: "#007a55",
      info: "#1447e6",
    },
    tint: {
      neutral: "#0000000a",
      danger: "#fef2f2",
      warning: "#fff8e6",
      success: "#e9faf2",
      info: "#eff6ff",
    },
    drawing: { frame: "#3d4650", glass: "#dceefa", dimension: "#686868" },
    diagram: {
      line: "#262626",
      piece: "#dceefa",
      offcut: "#e9faf2",
      hatch: "#949494",
      cut: "#c10007",
      background: "#ffffff",
    },
  },
  dark: {
    scheme: "dark",
    screen: "#161616",
    card: "#1b1b1b",
    text: "#f5f5f5",
    inverse: "#161616",
    quiet: "#ffffff0a",
    hairline: "#ffffff0f",
    outline: "#6b6b6b",
    backdrop: "#000000a6",
    ink: {
      neutral: "#909090",
      danger: "#ff6467",
      warning: "#ffb900",
      success: "#00d492",
      info: "#51a2ff",
    },
    tint: {
      neutral: "#ffffff0a",
      danger: "#ff64671a",
      warning: "#ffb9001a",
      success: "#00d4921a",
      info: "#51a2ff1a",
    },
    drawing: { frame: "#b9c4cf", glass: "#1f3a4f", dimension: "#a8a8a8" },
    diagram: {
      line: "#f5f5f5",
      piece: "#1f3a4f",
      offcut: "#12362a",
      hatch: "#6b6b6b",
      cut: "#ff6467",
      background: "#161616",
    },
  },
};

export const GUTTER = 16;
export const COLUMN_WIDTH = 640;
export const radii = { badge: 6, control: 10, card: 14, sheet: 18, round: 999 } as const;
export const minimum = { control: 48, touch: 44, row: 52 } as const;
export const pressMotion = { scale: 0.97, opacity: 0.55, durationMs: 120 } as const;
