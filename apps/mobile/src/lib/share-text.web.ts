import type { ShareText } from "./share-text.types";

export const shareText: ShareText = async ({ text }) => {
  await navigator.clipboard.writeText(text);
  return "copied";
};
