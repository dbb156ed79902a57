// Letters that Unicode does not split into a base and an accent, and a phone keyboard's quotes.
const PLAIN_FORMS: Readonly<Record<string, string>> = {
  đ: "d",
  ð: "d",
  œ: "oe",
  æ: "ae",
  ß: "ss",
  ø: "o",
  ł: "l",
  ı: "i",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

// Japanese voicing marks and Devanagari vowel signs lie outside this block, and so are kept.
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA = 0x60;

/** The form in which text is searched and ordered: no case, width, Latin accent or kind of kana. */
export const fold = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(LATIN_ACCENTS, "")
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
    .replace(/\p{Cf}/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .normalize("NFC")
    .trim();

const DEVANAGARI_ZERO = 0x966;

/** Writes full-width and Devanagari digits as 0 to 9. */
export const normalizeDigits = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));

// A space that people type or leave out as they like: beside Chinese, Japanese or Korean, and between a digit and a letter.
const OPTIONAL_SPACE =
  / (?=[\u3040-\u9fff\uac00-\ud7a3])|(?<=[\u3040-\u9fff\uac00-\ud7a3]) |(?<=\d) (?=[a-z])|(?<=[a-z]) (?=\d)/g;

const foldWithoutApostrophes = (text: string): string => fold(text).replace(/['`ʼ]/g, "");

/** The form in which `texts` are stored for searching. Other spaces stay, so that "ana" is not in "Juan Alba". */
export const toSearchText = (...texts: ReadonlyArray<string | null>): string =>
  texts
    .flatMap((text) => (text ? [foldWithoutApostrophes(text).replace(OPTIONAL_SPACE, "")] : []))
    .join("\n");

/** Holds a document's number with and without its padding, so that "INV-12" and "inv12" find INV-0012. */
export function toNumberSearchText(number: string): string {
  const padded = toSearchText(number);
  const unpadded = padded.replace(/(?<!\d)0+(?=\d+$)/, "");
  return [...new Set([padded, unpadded, unpadded.replaceAll("-", "")])].join("\n");
}

/** Sorts as text, with numbers in their numeric order: each starts with the count of its whole digits. */
export const toSortText = (text: string): string =>
  foldWithoutApostrophes(text).replace(
    / ?0*(\d+)(?:[.,](\d+))? ?/g,
    (_, whole: string, fraction = "") =>
      ` ${String(whole.length).padStart(3, "0")}${whole}.${fraction} `,
  );

/** Equal for two names that differ only in case, accents, spaces and apostrophes. */
export const getNameKey = (name: string): string =>
  foldWithoutApostrophes(name).replaceAll(" ", "");

/** For a name with no other detail to go by: Hùng is not Hưng, and 1 1/2 is not 11/2. */
export const getAccentedNameKey = (name: string): string =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/(?<!\d) | (?!\d)|['’]/g, "");

// Each word is a condition in SQL, and a pasted page must not pass SQLite's limit on those.
const MAX_WORDS = 32;

/** A row is found when each of these occurs somewhere in its search text. */
export const searchWords = (query: string): ReadonlyArray<string> =>
  [...new Set(foldWithoutApostrophes(query).split(" "))]
    .filter((word) => word !== "")
    .slice(0, MAX_WORDS);

export const bareDigits = (phone: string): string => normalizeDigits(phone).replace(/\D/g, "");

/** Digits with nothing but the spacing and punctuation of a phone number, such as `(555)` or `555 0100`. */
export const looksLikePhone = (text: string): boolean =>
  bareDigits(text) !== "" && /^[\d\s+()./·・\p{Pd}\p{Cf}ー−]+$/u.test(normalizeDigits(text));
