import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { failureOf } from "../store/serverApi";
import { useFormats } from "./useFormats";

type Action<Args extends unknown[]> = {
  /** Resolves to whether it succeeded. A second tap while it runs does nothing. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
  /** Why the last run failed, in the reader's language. */
  error: string | null;
};

/** One user action that talks to the server or writes to the phone. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { t } = useTranslation();
  const formats = useFormats();
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error: string | null }>({
    busy: false,
    error: null,
  });

  async function run(...args: Args): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true, error: null });
    let error: string | null = null;
    try {
      await work(...args);
    } catch (thrown) {
      const failure = failureOf(thrown);
      error = failure ? formats.failure(failure) : t("common.storageFailed");
    }
    running.current = false;
    setState({ busy: false, error });
    return error === null;
  }

  return { run, ...state };
}
