import { useEffect, useState } from "react";
import { files } from "./files";

/** Where a stored file can be shown or played from. Null until it is found, and when it is absent. */
export function useFileUri(name: string | null): string | null {
  const [found, setFound] = useState<{ name: string; uri: string }>();

  useEffect(() => {
    if (name === null) return;
    let wanted = true;
    const opening = files.open(name).catch(() => null);
    void opening.then((file) => {
      if (file && wanted) setFound({ name, uri: file.uri });
    });
    return () => {
      wanted = false;
      setFound(undefined);
      void opening.then((file) => file?.release());
    };
  }, [name]);

  return found?.name === name ? found.uri : null;
}
