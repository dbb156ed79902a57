/** The first number in the text, without its spacing or any remark after it. */
export function callLink(phone: string): string {
  const [number = ""] = /\+?[\s(]*\d[\d\s().\p{Pd}ー−]*/u.exec(phone.normalize("NFKC")) ?? [];
  // "+44 (0)20" is dialled without its zero.
  const dialled = number.startsWith("+") ? number.replace("(0)", "") : number;
  return `tel:${dialled.replace(/[^\d+]/g, "")}`;
}

/** Encoded, so that text in an address cannot add a subject or a recipient. */
export const mailLink = (email: string): string =>
  `mailto:${encodeURIComponent(email.normalize("NFKC")).replace("%40", "@")}`;
