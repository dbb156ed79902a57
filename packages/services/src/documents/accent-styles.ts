// WCAG's ratio for large text, such as the title.
const MIN_TITLE_CONTRAST = 3;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const TINT_STRENGTH = 0.09;

function getContrastOnWhite(channels: ReadonlyArray<number>): number {
  const luminance = channels.reduce((sum, channel, index) => {
    const value = channel / 255;
    const linear = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + linear * (LUMINANCE_WEIGHTS[index] ?? 0);
  }, 0);
  return 1.05 / (luminance + 0.05);
}

/** `accentColor` is `#rrggbb`. One that is too pale to read colours only the rules and the tint. */
export function createAccentStyles(accentColor: string): string {
  const channels = [1, 3, 5].map((offset) =>
    Number.parseInt(accentColor.slice(offset, offset + 2), 16),
  );
  const color = `rgb(${channels.join()})`;
  const tint = `rgb(${channels.map((channel) => Math.round(255 - (255 - channel) * TINT_STRENGTH)).join()})`;
  return `
th, .totals div + .total { border-color: ${color}; }
.panes { border-top: 2pt solid ${color}; }
.panes .total { background: ${tint}; }
${getContrastOnWhite(channels) >= MIN_TITLE_CONTRAST ? `h1 { color: ${color}; }` : ""}`;
}
