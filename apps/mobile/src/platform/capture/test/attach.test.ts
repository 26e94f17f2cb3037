import { Platform } from "react-native";
import sharp from "sharp";
import { attachFile, mediaPicker, pickPhoto } from "..";
import { disk, library, picker } from "../../../../test/phone";
import { photoShot } from "../../../../test/shots";
import { files } from "../../files";

const JEJU = { lat: 33.3617, lng: 126.5292 };
const android = Platform.OS === "android";

async function attachFromGallery(shot) {
  picker.next = [shot];
  const [picked] = await mediaPicker.gallery({ limit: 10, clips: true });
  return attachFile(picked);
}

async function storedImage({ fileName }) {
  return sharp(Buffer.from(disk.read((await files.open(fileName)).uri)));
}

function box(type, ...contents) {
  const body = Buffer.concat(contents.map((part) => Buffer.from(part)));
  const header = Buffer.from(`....${type}`);
  header.writeUInt32BE(body.length + 8);
  return Buffer.concat([header, body]);
}

function videoShot({
  tags = [],
  durationMs = 4000,
  cutTo = undefined,
  mimeType = "video/mp4",
} = {}) {
  const bytes = Buffer.concat([
    box("ftyp", "isom0000"),
    box("moov", "........", ...tags),
    box("mdat", Buffer.alloc(500)),
  ]);
  return {
    name: "clip.mp4",
    mimeType,
    width: 1080,
    height: 1920,
    durationMs,
    bytes: bytes.subarray(0, cutTo),
  };
}

describe("a photo", () => {
  test("keeps its place, time and offset, though the stored copy has no tags", async () => {
    const { attachment, clue } = await attachFromGallery(
      await photoShot({
        taken: "2026:05:01 06:30:00",
        offset: "+09:00",
        place: JEJU,
      }),
    );
    expect(clue.spot).toEqual({ ...JEJU, accuracyM: null });
    expect(clue.taken).toEqual({
      clock: "2026-05-01T06:30:00",
      offset: "+09:00",
    });
    expect(
      (await (await storedImage(attachment)).metadata()).exif,
    ).toBeUndefined();
    expect(library.prompts).toBe(android ? 1 : 0);
  });

  test("has a signed place in the south and west", async () => {
    const place = { lat: -33.45, lng: -70.66 };
    const { clue } = await attachFromGallery(
      await photoShot({ taken: "2018:07:25 16:34:23", place }),
    );
    expect(clue.spot).toMatchObject(place);
  });

  test("loses its place on Android only, when the library may not be read", async () => {
    library.granted = false;
    const { clue } = await attachFromGallery(
      await photoShot({ taken: "2026:05:01 06:30:00", place: JEJU }),
    );
    expect(clue.spot).toEqual(android ? null : { ...JEJU, accuracyM: null });
  });

  test("prompts once for a whole choice of photos", async () => {
    library.granted = false;
    const shot = await photoShot({ taken: "2026:05:01 06:30:00", place: JEJU });
    picker.next = [shot, shot, shot];
    for (const picked of await mediaPicker.gallery({ limit: 3, clips: true }))
      await attachFile(picked);
    expect(library.prompts).toBe(android ? 1 : 0);
  });

  if (!android)
    test("in HEIC that the resizer cannot take arrives as JPEG, with its place", async () => {
      const { clue } = await attachFromGallery({
        name: "IMG_0001.heic",
        mimeType: "image/heic",
        bytes: Buffer.from("ten bits a channel"),
        asJpeg: await photoShot({ taken: "2026:05:01 06:30:00", place: JEJU }),
      });
      expect(clue.spot).toMatchObject(JEJU);
    });

  test("never takes the place of another photo with its name", async () => {
    const location = { latitude: JEJU.lat, longitude: JEJU.lng };
    library.originals.push({
      id: "7",
      filename: "IMG_0001.jpg",
      creationTime: Date.parse("2020-01-01"),
      location,
    });
    const { clue } = await attachFromGallery(
      await photoShot({ taken: "2026:05:01 06:30:00" }),
    );
    expect(clue.spot).toBeNull();
  });

  test("from the camera is dated by the phone's clock, with no library prompt", async () => {
    picker.next = [await photoShot({ taken: "2000:01:01 00:00:00" })];
    const before = Date.now();
    const [picked] = await mediaPicker.camera("photo");
    const { clue } = await attachFile(picked);
    expect(clue.taken.epochMs).toBeGreaterThanOrEqual(before);
    expect(library.prompts).toBe(0);
  });

  test.each([
    [1, "top left"],
    [2, "top right"],
    [3, "bottom right"],
    [4, "bottom left"],
    [5, "top left"],
    [6, "top right"],
    [7, "bottom right"],
    [8, "bottom left"],
  ])(
    "in orientation %i is stored upright and within 2048 px",
    async (orientation, corner) => {
      const { attachment } = await attachFromGallery(
        await photoShot({ width: 2560, height: 100, orientation }),
      );
      expect([attachment.width, attachment.height]).toEqual(
        orientation < 5 ? [2048, 80] : [80, 2048],
      );
      const quarters = await (
        await storedImage(attachment)
      )
        .resize(2, 2, { fit: "fill" })
        .greyscale()
        .raw()
        .toBuffer();
      const brightest = quarters.indexOf(Math.max(...quarters));
      expect(
        ["top left", "top right", "bottom left", "bottom right"][brightest],
      ).toBe(corner);
    },
  );

  test.each([
    [3000, 4000, 1536, 2048],
    [800, 600, 800, 600],
  ])(
    "of %i×%i is stored at %i×%i",
    async (width, height, storedWidth, storedHeight) => {
      const { attachment } = await attachFromGallery(
        await photoShot({ width, height }),
      );
      expect(attachment).toMatchObject({
        width: storedWidth,
        height: storedHeight,
      });
    },
  );

  test("sits in the documents folder, and nothing stays in the cache", async () => {
    const { attachment } = await attachFromGallery(await photoShot());
    expect(disk.cached()).toEqual([]);
    expect(await files.size(attachment.fileName)).toBe(attachment.bytes);
  });
});

describe("a video", () => {
  test("has its length in seconds, and the place and time that an iPhone wrote", async () => {
    const { attachment, clue } = await attachFromGallery(
      videoShot({
        tags: ["+33.3617+126.5292+028.516/", "2026-05-01T06:30:00+0900"],
      }),
    );
    expect(attachment).toMatchObject({
      kind: "video",
      durationS: 4,
      fileName: expect.stringMatching(/\.mp4$/),
    });
    expect(clue).toMatchObject({
      spot: JEJU,
      taken: { clock: "2026-05-01T06:30:00", offset: "+09:00" },
    });
  });

  test("has a 3GPP place, and the UTC time of its header", async () => {
    const numbers = Buffer.alloc(12);
    numbers.writeInt32BE(-70.5 * 0x10000, 0);
    numbers.writeInt32BE(-33.25 * 0x10000, 4);
    numbers.writeUInt32BE(Date.parse("2026-05-01") / 1000 + 2_082_844_800, 8);
    const { clue } = await attachFromGallery(
      videoShot({
        tags: [
          box("mvhd", "\0\0\0\0", numbers.subarray(8)),
          box("loci", "\0\0\0\0enPier\0\0", numbers),
        ],
      }),
    );
    expect(clue).toMatchObject({
      spot: { lat: -33.25, lng: -70.5 },
      taken: { epochMs: Date.parse("2026-05-01") },
    });
  });
});

describe("filming past the limit", () => {
  function film() {
    picker.next = [videoShot({ durationMs: 95_000 })];
    return mediaPicker.camera("video");
  }

  if (android) {
    test.each([false, true])(
      "leaves the video in the gallery (saving needs a permission: %s)",
      async (guardsSaving) => {
        library.guardsSaving = guardsSaving;
        await expect(film()).rejects.toMatchObject({
          problem: "video_set_aside",
        });
        expect(library.saved).toHaveLength(1);
        expect(library.prompts).toBe(Number(guardsSaving));
      },
    );

    test("is only called too long when the gallery is refused", async () => {
      Object.assign(library, { guardsSaving: true, granted: false });
      await expect(film()).rejects.toMatchObject({ problem: "video_too_long" });
    });
  } else {
    test("is stopped by the camera", async () => {
      expect(await film()).toMatchObject([{ durationS: 60 }]);
    });
  }
});

describe("a bad file is refused by its cause, and nothing is stored", () => {
  const jpeg = { name: "a.jpg", mimeType: "image/jpeg" };
  const noise = Buffer.from("not a picture at all");

  test.each([
    ["file_empty", { ...jpeg, bytes: Buffer.alloc(0) }],
    ["file_damaged", { ...jpeg, bytes: noise }],
    ["file_damaged", videoShot({ cutTo: 300 })],
    [
      "photo_too_large",
      { ...jpeg, bytes: noise, width: 12_000, height: 11_000 },
    ],
    ["video_too_long", videoShot({ durationMs: 65_000 })],
    [
      "unsupported_media",
      { name: "a.dng", mimeType: "image/x-adobe-dng", bytes: noise },
    ],
    ["unsupported_media", videoShot({ mimeType: "video/x-matroska" })],
    [
      "unsupported_media",
      { name: "a.pdf", mimeType: "application/pdf", bytes: noise },
    ],
  ])("%s (%#)", async (problem, shot) => {
    await expect(attachFromGallery(shot)).rejects.toMatchObject({ problem });
    expect(await files.list()).toEqual([]);
  });

  test("a full disk", async () => {
    picker.next = [videoShot()];
    const [picked] = await mediaPicker.gallery({ limit: 1, clips: true });
    disk.full = true;
    await expect(attachFile(picked)).rejects.toMatchObject({
      problem: "storage_failed",
    });
    expect(await files.list()).toEqual([]);
  });
});

test("the camera names a denied permission, and cancelling gives nothing", async () => {
  expect(await mediaPicker.camera("photo")).toEqual([]);
  picker.cameraGranted = false;
  await expect(mediaPicker.camera("photo")).rejects.toMatchObject({
    problem: "camera_denied",
  });
});

test("an avatar is picked without asking for the library", async () => {
  expect(await pickPhoto()).toBeNull();
  picker.next = [
    await photoShot({ taken: "2026:05:01 06:30:00", place: JEJU }),
  ];
  const avatar = await pickPhoto();
  expect(await files.size(avatar.name)).toBeGreaterThan(0);
  expect(library.prompts).toBe(0);
});
