import { limits } from "@deulpan/domain";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import {
  attachFile,
  mediaPicker,
  type PickedFile,
} from "../../platform/capture";
import { currentNotebook } from "../../store/notebook";
import { useCaptureMessage } from "./useCaptureMessage";
import { changeValues, useRecordForm } from "./useFormValues";

export type Attachments = {
  /** Files that are being checked, resized and copied. */
  pending: number;
  /** Why files of the last choice were refused. */
  refusals: string[];
  camera(kind: "photo" | "video"): void;
  gallery(): void;
  attach(source: () => Promise<PickedFile[]>): void;
  remove(id: string): void;
  move(id: string, by: -1 | 1): void;
};

/** `beforePicker` runs before another app covers this one. */
export function useAttachments(beforePicker: () => Promise<void>): Attachments {
  const { t } = useTranslation();
  const form = useRecordForm();
  const messageOf = useCaptureMessage();
  const [pending, setPending] = useState(0);
  const [refusals, setRefusals] = useState<string[]>([]);

  function room(): number {
    return limits.mediaPerRecord - form.getValues("media").length;
  }

  function refuse(message: string, name?: string | null): void {
    const line = name ? `${name}: ${message}` : message;
    setRefusals((lines) => [...lines, line]);
  }

  async function add(picked: PickedFile): Promise<void> {
    if (room() <= 0)
      return refuse(t("refusals.problem.tooManyMedia"), picked.name);
    const { attachment, clue } = await attachFile(picked, async () =>
      currentNotebook()?.clearSyncedFiles(),
    );
    const { fileNames, clues, media } = form.getValues();
    changeValues(form, {
      fileNames: [...fileNames, attachment.fileName],
      media: [...media, attachment],
      clues: [...clues, clue],
    });
  }

  async function attach(source: () => Promise<PickedFile[]>): Promise<void> {
    const picked = await source().catch((error: unknown) => {
      setRefusals([messageOf(error)]);
      return [];
    });
    if (picked.length === 0) return;
    setRefusals([]);
    setPending((count) => count + picked.length);
    // One at a time: a decoded photo takes some 50 MB.
    for (const file of picked) {
      await add(file).catch((error: unknown) =>
        refuse(messageOf(error), file.name),
      );
      setPending((count) => count - 1);
    }
  }

  function pick(source: () => Promise<PickedFile[]>): void {
    void attach(() => beforePicker().then(source));
  }

  // iOS converts a chosen video after its picker has closed, which can take many seconds.
  function fromGallery(): Promise<PickedFile[]> {
    const converting = Platform.OS === "ios" ? 1 : 0;
    setPending((count) => count + converting);
    return mediaPicker
      .gallery({ limit: room(), clips: true })
      .finally(() => setPending((count) => count - converting));
  }

  const attachOnOpening = useRef(attach);
  useEffect(() => void attachOnOpening.current(mediaPicker.interrupted), []);

  return {
    pending,
    refusals,
    attach,
    camera: (kind) => pick(() => mediaPicker.camera(kind)),
    gallery: () => pick(fromGallery),

    remove(id) {
      const { media, clues } = form.getValues();
      setRefusals([]);
      changeValues(form, {
        media: media.filter((item) => item.id !== id),
        clues: clues.filter((clue) => clue.mediaId !== id),
      });
    },

    move(id, by) {
      const media = [...form.getValues("media")];
      const from = media.findIndex((item) => item.id === id);
      media.splice(from + by, 0, ...media.splice(from, 1));
      changeValues(form, { media });
    },
  };
}
