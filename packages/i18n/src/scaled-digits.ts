export type Digits = { readonly whole: string; readonly fraction: string };

/** The digits on each side of the decimal mark. Cutting text keeps them exact; dividing would not. */
export const digitsOf = (scaled: number, decimals: number): Digits => {
  const digits = BigInt(Math.abs(scaled))
    .toString()
    .padStart(decimals + 1, "0");
  const cut = digits.length - decimals;
  return { whole: digits.slice(0, cut), fraction: digits.slice(cut) };
};

export const withoutTrailingZeros = (fraction: string): string => fraction.replace(/0+$/, "");

export const joinDigits = ({ whole, fraction }: Digits, decimalMark: string): string =>
  fraction === "" ? whole : `${whole}${decimalMark}${fraction}`;
