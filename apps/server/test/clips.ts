import { randomBytes } from "node:crypto";
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  ALL_FORMATS,
  Input,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

const VP9_KEY_FRAME = Buffer.from([0x82, 0x49, 0x83, 0x42, 0x00]);
const OPUS_SILENCE = Buffer.from([0xf8, 0xff, 0xfe]);

/** A real container around packets that no test decodes: ten frames and fifty sounds a second. */
export async function makeClip({
  seconds = 2,
  startS = 0,
  video = true,
  frameBytes = 200,
  format = new Mp4OutputFormat({ fastStart: "in-memory" }),
  target = new BufferTarget(),
  tags = {},
} = {}) {
  const output = new Output({ format, target });
  const picture = new EncodedVideoPacketSource("vp9");
  const sound = new EncodedAudioPacketSource("opus");
  if (video) output.addVideoTrack(picture);
  output.addAudioTrack(sound);
  output.setMetadataTags(tags);
  await output.start();

  const frame = Buffer.concat([VP9_KEY_FRAME, randomBytes(frameBytes)]);
  for (let tick = 0; tick < seconds * 50; tick++) {
    if (video && tick % 5 === 0) {
      await picture.add(
        new EncodedPacket(frame, "key", startS + tick / 50, 0.1),
        {
          decoderConfig: {
            codec: "vp09.00.10.08",
            codedWidth: 320,
            codedHeight: 180,
          },
        },
      );
    }
    await sound.add(
      new EncodedPacket(OPUS_SILENCE, "key", startS + tick / 50, 0.02),
      {
        decoderConfig: {
          codec: "opus",
          numberOfChannels: 2,
          sampleRate: 48_000,
        },
      },
    );
  }
  await output.finalize();
  return target.buffer && Buffer.from(target.buffer);
}

/** A clip's tags, and the bytes of picture and sound in each track. */
export async function inspectClip(bytes: Buffer) {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: ALL_FORMATS,
  });
  const tracks = {};
  for (const track of await input.getTracks()) {
    tracks[track.type] = 0;
    for await (const packet of new EncodedPacketSink(track).packets()) {
      tracks[track.type] += packet.byteLength;
    }
  }
  return { tracks, tags: await input.getMetadataTags() };
}
