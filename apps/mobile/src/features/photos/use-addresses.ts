import type { PhotoRow } from "@panetally/persistence/queries/photos";
import { useEffect, useEffectEvent, useState } from "react";

import { getFileAddress } from "@/lib/files";

/** Where each photo can be drawn from: none at first, and undefined for a file that is gone. */
export function useAddresses(photos: ReadonlyArray<PhotoRow>): ReadonlyArray<string | undefined> {
  const [uris, setUris] = useState<ReadonlyArray<string | undefined>>([]);
  const locations = photos.map(({ directory, fileName }) => ({ directory, name: fileName }));
  const open = useEffectEvent(() =>
    Promise.all(locations.map((location) => getFileAddress(location).catch(() => undefined))),
  );

  // Rows are read afresh after each commit, and the same files must not be loaded again.
  const identity = JSON.stringify(locations);
  useEffect(() => {
    let wanted = true;
    const opening = open();
    void opening.then((addresses) => {
      if (wanted) setUris(addresses.map((address) => address?.uri));
    });
    return () => {
      wanted = false;
      void opening.then((addresses) => addresses.forEach((address) => address?.release()));
    };
  }, [identity]);
  return uris;
}
