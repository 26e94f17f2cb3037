import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WebMOutputFormat,
} from "mediabunny";
import sharp from "sharp";

const SAMPLE_RATE = 8000;

/** A silent mono WAV. */
export function makeSound(seconds: number) {
  const samples = Buffer.alloc(2 * SAMPLE_RATE * seconds);
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write("WAVEfmt ", 8);
  [16, 0x10001, SAMPLE_RATE, 2 * SAMPLE_RATE, 0x100002].forEach((field, i) =>
    header.writeUInt32LE(field, 16 + 4 * i),
  );
  header.write("data", 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

const WEBP_HEADER_BYTES = 20;

/** A green WebM that a browser can play. A lossy WebP holds one VP8 key frame, so no encoder is needed. */
export async function makeVideo(seconds: number) {
  const [width, height] = [320, 180];
  const webp = await sharp({
    create: { width, height, channels: 3, background: "green" },
  })
    .webp()
    .toBuffer();
  const frame = webp.subarray(WEBP_HEADER_BYTES);

  const target = new BufferTarget();
  const output = new Output({ format: new WebMOutputFormat(), target });
  const track = new EncodedVideoPacketSource("vp8");
  output.addVideoTrack(track, { frameRate: 10 });
  await output.start();
  for (let tenth = 0; tenth < 10 * seconds; tenth++)
    await track.add(new EncodedPacket(frame, "key", tenth / 10, 0.1), {
      decoderConfig: { codec: "vp8", codedWidth: width, codedHeight: height },
    });
  await output.finalize();
  return Buffer.from(target.buffer);
}
