import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PageFrameProps } from "./page-frame";

export function PageFrame({ preview, label }: PageFrameProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = size.width / preview.width;
  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.frame}>
      {scale > 0 ? (
        <iframe
          data-testid="page-preview"
          srcDoc={preview.html}
          style={{
            border: 0,
            flex: "none",
            height: size.height / scale,
            position: "absolute",
            transform: `scale(${scale})`,
            transformOrigin: "0 0",
            width: preview.width,
          }}
          title={label}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
