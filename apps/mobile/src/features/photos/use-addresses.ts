import type { FileLocation } from "@panetally/persistence/file-store";
import { useEffect, useEffectEvent, useState } from "react";

import type { ShownPhoto } from "@/features/photos/shown-photo";
import { getFileAddress } from "@/lib/files";

const openAddress = async (location: FileLocation | string) =>
  typeof location === "string"
    ? { uri: location, release: () => {} }
    : getFileAddress(location).catch(() => undefined);

/** Where each photo can be drawn from: none at first, and undefined for a file that is gone. */
export function useAddresses(photos: ReadonlyArray<ShownPhoto>): ReadonlyArray<string | undefined> {
  const [uris, setUris] = useState<ReadonlyArray<string | undefined>>([]);
  const locations = photos.map((photo) =>
    "uri" in photo ? photo.uri : { directory: photo.directory, name: photo.fileName },
  );
  const open = useEffectEvent(() => Promise.all(locations.map(openAddress)));

  // Rows are read afresh after each commit, and the same files must not be loaded again.
  const identity = JSON.stringify(locations);
  useEffect(() => {
    let isActive = true;
    const opening = open();
    void opening.then((addresses) => {
      if (isActive) setUris(addresses.map((address) => address?.uri));
    });
    return () => {
      isActive = false;
      void opening.then((addresses) => addresses.forEach((address) => address?.release()));
    };
  }, [identity]);
  return uris;
}
