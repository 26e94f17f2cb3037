import { createHmac, timingSafeEqual } from "node:crypto";

const DAY_S = 86_400;

export type Signature = { expires?: string; signature?: string };

function sign(secret: string, id: string, expires: string | number): string {
  return createHmac("sha256", secret)
    .update(`${id} ${expires}`)
    .digest("base64url");
}

/** Valid for one to two days. It is the same all day, so that image caches hold. */
export function signedQuery(secret: string, id: string): string {
  const expires = (Math.floor(Date.now() / 1000 / DAY_S) + 2) * DAY_S;
  return `?expires=${expires}&signature=${sign(secret, id, expires)}`;
}

export function isValidSignature(
  secret: string,
  id: string,
  { expires = "", signature = "" }: Signature,
): boolean {
  const given = Buffer.from(signature);
  const expected = Buffer.from(sign(secret, id, expires));
  return (
    Number(expires) * 1000 > Date.now() &&
    given.length === expected.length &&
    timingSafeEqual(given, expected)
  );
}
