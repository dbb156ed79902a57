import type { Preview } from "@panetally/services/documents/preview";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

export type PageFrameProps = { readonly preview: Preview; readonly label: string };

/** Fills its parent with a printed page, which it scales to its width. The page can be scrolled and pinched. */
export function PageFrame({ preview, label }: PageFrameProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={label}
      dataDetectorTypes={["none"]}
      javaScriptEnabled={false}
      // Inline HTML needs this value. The page has no links, and its policy lets it load nothing.
      originWhitelist={["*"]}
      source={{ html: preview.html }}
      style={styles.frame}
      testID="page-preview"
      // Android would otherwise apply the phone's own text size.
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
