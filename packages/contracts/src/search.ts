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

// Each word is a condition in SQL, and a pasted page must not pass SQLite's limit on those.
const MAX_WORDS = 32;

/** A row is found when each of these occurs somewhere in its folded text. */
export const searchWords = (query: string): ReadonlyArray<string> =>
  [...new Set(fold(query).split(" "))].filter((word) => word !== "").slice(0, MAX_WORDS);

export const bareDigits = (phone: string): string => fold(phone).replace(/\D/g, "");

/** Digits with nothing but the punctuation of a phone number, such as `(555)` or `555-0100`. */
export const looksLikePhone = (word: string): boolean =>
  /\d/.test(word) && /^[\d+()./\u2010-\u2015\u30fc-]+$/.test(word);
