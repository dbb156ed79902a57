import { PAGE_MARGIN, PAPER_SIZES } from "@panetally/services/documents/paper";
import type { Printable } from "@panetally/services/documents/printable";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

// iOS takes its margins from the `margins` option, so the page's own must not add to them.
const NO_PAGE_MARGIN = "<style>@page { margin: 0; }</style>";

export const sharePdf = async ({ html, fileName, paper }: Printable): Promise<void> => {
  const { base64 } = await printToFileAsync({
    base64: true,
    html: Platform.OS === "ios" ? html.replace("</head>", `${NO_PAGE_MARGIN}</head>`) : html,
    ...PAPER_SIZES[paper],
    margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
    // Android would otherwise print at the phone's own text size.
    textZoom: 100,
  });
  if (base64 === undefined) throw new Error("Nothing was printed");
  // The printed file has a random name, and lies where Expo Go on Android may not read it.
  const named = new File(Paths.cache, fileName);
  named.write(base64, { encoding: "base64" });
  await shareAsync(named.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: fileName,
  });
};
