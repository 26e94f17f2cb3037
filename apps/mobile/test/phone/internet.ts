import { radio } from "./netInfo";

/** Where the app's server address leads. Nowhere, until a test starts a server. */
export const internet = { serverUrl: null as string | null };

export function installFetch() {
  const realFetch = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    const request = new Request(input, init);
    const { origin, pathname, search } = new URL(request.url);
    if (
      radio.link === "none" ||
      !internet.serverUrl ||
      origin !== process.env.EXPO_PUBLIC_API_URL
    )
      throw new TypeError("Network request failed");
    const { method, headers, signal } = request;
    const body = request.body && (await request.arrayBuffer());
    return realFetch(internet.serverUrl + pathname + search, {
      method,
      headers,
      signal,
      body,
    });
  };
}
