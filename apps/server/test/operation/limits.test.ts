import { openAsBlob } from "node:fs";
import { truncate, writeFile } from "node:fs/promises";
import { limits } from "@deulpan/domain";
import { buildFields } from "@deulpan/domain/fixtures";
import { FilePathTarget, Mp4OutputFormat } from "mediabunny";
import sharp from "sharp";
import { makeClip } from "../clips";
import { makePhoto, signUp } from "../harness";
import { freshSettings, spawnServer } from "./serverProcess";

const MB = 2 ** 20;
const ALLOWED_RISE_MB = 150;

// A process's peak memory is read from /proc.
const onLinux = process.platform === "linux" ? test : test.skip;

async function cappedServer() {
  const env = await freshSettings({ NODE_OPTIONS: "--max-old-space-size=128" });
  const server = await spawnServer(env);
  const ann = await signUp(server.url);
  await ann.record();
  const idleMb = server.peakMb();
  return {
    ann,
    url: server.url,
    scratch: `${env.DATA_DIR}/scratch`,
    riseMb: () => server.peakMb() - idleMb,
  };
}

onLinux(
  "each stated limit is refused with little memory, and the server carries on",
  async () => {
    const { ann, url, scratch, riseMb } = await cappedServer();
    async function padded(start, bytes) {
      await writeFile(scratch, start);
      await truncate(scratch, bytes + 1);
      return openAsBlob(scratch);
    }
    const uploadCode = async (file) =>
      (await ann.upload(file)).body.error?.code;
    const { photo, video, audio } = limits.mediaBytes;

    expect(await uploadCode(await padded(await makePhoto(), photo))).toBe(
      "file_too_large",
    );
    expect(
      await uploadCode(await padded(await makeClip({ video: false }), audio)),
    ).toBe("file_too_large");
    expect(await uploadCode(await padded(await makeClip(), video + MB))).toBe(
      "file_too_large",
    );

    // Sent in chunks, so that the size is not known until it is passed.
    const form = new FormData();
    form.set("file", await padded(await makeClip(), video), "video");
    const encoded = new Response(form);
    const chunked = await fetch(`${url}/media`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${ann.token}`,
        "Content-Type": encoded.headers.get("content-type"),
      },
      body: encoded.body,
      duplex: "half",
    });
    expect((await chunked.json()).error.code).toBe("file_too_large");

    const vast = sharp({
      create: {
        width: 11_000,
        height: 11_000,
        channels: 3,
        background: "green",
      },
    });
    expect(
      await uploadCode(await vast.jpeg({ optimiseCoding: false }).toBuffer()),
    ).toBe("photo_too_large");

    const eleven = Array.from({ length: 11 }, (_, at) => ({
      storagePath: `${at}.jpg`,
    }));
    const areaPolygon = Array.from({ length: 1001 }, (_, at) => ({
      lat: 36 + Math.sin(at / 160),
      lng: 127 + Math.cos(at / 160),
    }));
    const refusals = [
      await ann.post("/observations", { note: "x".repeat(20 * MB) }),
      await ann.post("/observations", { ...buildFields(), media: eleven }),
      await ann.post("/missions", {
        title: "Wide",
        startDate: "2026-01-01",
        areaPolygon,
      }),
      await ann.get("/observations?limit=101"),
    ];
    expect(refusals.map(({ status }) => status)).toEqual([413, 422, 422, 422]);
    expect(
      refusals.slice(1).map(({ body }) => Object.keys(body.error.fields)),
    ).toEqual([["media"], ["areaPolygon"], ["limit"]]);

    await ann.record();
    expect(riseMb()).toBeLessThan(ALLOWED_RISE_MB);
  },
  300_000,
);

onLinux(
  "a 400 MB video is stored and served without being held in memory",
  async () => {
    const { ann, url, scratch, riseMb } = await cappedServer();
    await makeClip({
      seconds: 50,
      frameBytes: Math.ceil(0.8 * MB),
      format: new Mp4OutputFormat(),
      target: new FilePathTarget(scratch),
    });
    const { body } = await ann.upload(await openAsBlob(scratch));
    expect(body).toMatchObject({ kind: "video", durationS: 50 });

    let bytes = 0;
    for await (const chunk of (await fetch(url + body.url)).body)
      bytes += chunk.length;
    expect(bytes).toBeGreaterThan(400 * MB);
    expect(riseMb()).toBeLessThan(ALLOWED_RISE_MB);
  },
  300_000,
);
