// Draws the icon, splash and favicon from mark.svg: node apps/mobile/assets/render.mjs
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const GROUND = "#0e7490";
const CLEAR = "#0000";

function asset(name) {
  return fileURLToPath(new URL(name, import.meta.url));
}

/** `scale` is the mark's share of the picture's side. */
async function draw(name, { side, scale, background }) {
  const mark = await sharp(asset("mark.svg"))
    .resize(Math.round(side * scale))
    .toBuffer();
  const channels = background === CLEAR ? 4 : 3;
  await sharp({ create: { width: side, height: side, channels, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(asset(name));
}

await draw("icon.png", { side: 1024, scale: 1, background: GROUND });
await draw("favicon.png", { side: 96, scale: 1, background: GROUND });
// Android masks its icon and its splash to a circle of about two thirds.
await draw("foreground.png", { side: 1024, scale: 0.64, background: CLEAR });
