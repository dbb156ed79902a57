import { Share } from "react-native";

import type { ShareText } from "./share-text.types";

export const shareText: ShareText = async ({ title, text }) => {
  // An email's subject comes from `title` on Android and from `subject` on iOS.
  await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
  return "shared";
};
