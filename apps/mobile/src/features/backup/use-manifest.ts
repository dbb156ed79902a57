import { readManifest, type Manifest } from "@panetally/services/databases/manifest";
import { useEffect, useState } from "react";

import { runDeviceAction } from "@/lib/device";

/** Returns null until the manifest has been read, and the function that reads it again. */
export function useManifest(): readonly [Manifest | null, () => void] {
  const [manifest, setManifest] = useState<Manifest | null>(null);
  const [requestCount, setRequestCount] = useState(0);
  useEffect(() => {
    void runDeviceAction(readManifest).then((outcome) =>
      setManifest(outcome.ok ? outcome.value : null),
    );
  }, [requestCount]);
  return [manifest, () => setRequestCount((count) => count + 1)];
}
