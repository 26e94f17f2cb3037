const NARROWEST = 2;
// With a document or a video beside them, these fit the connections that a phone gives one host.
const WIDEST = 4;

/**
 * Limits the uploads in flight, first come first served. It starts narrow, so
 * that the first record has the link to itself and a weak link is not swamped,
 * and widens with each success until round trips leave the link no idle time.
 */
export function createUploadWindow() {
  const waiting: (() => void)[] = [];
  let width = NARROWEST;
  let inFlight = 0;

  function admit(): void {
    while (inFlight < width && waiting.length > 0) {
      inFlight += 1;
      waiting.shift()?.();
    }
  }

  return async function inWindow(upload: () => Promise<void>): Promise<void> {
    await new Promise<void>((start) => {
      waiting.push(start);
      admit();
    });
    try {
      await upload();
      width = Math.min(width + 1, WIDEST);
    } catch (error) {
      width = NARROWEST;
      throw error;
    } finally {
      inFlight -= 1;
      if (inFlight + waiting.length === 0) width = NARROWEST;
      admit();
    }
  };
}
