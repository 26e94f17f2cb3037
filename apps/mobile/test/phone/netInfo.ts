type Link = "wifi" | "cellular" | "none";

const listeners = new Set<(state: unknown) => void>();

function report() {
  // A link with no internet behind it, which must still count as online.
  const state = {
    type: radio.link,
    isConnected: radio.link !== "none",
    isInternetReachable: false,
  };
  listeners.forEach((listener) => listener(state));
  return state;
}

export const radio = {
  /** Assigning to it changes the link unreported, as while the app is suspended. */
  link: "wifi" as Link,
  configuration: {},
  switchTo(link: Link) {
    radio.link = link;
    report();
  },
  reset: () => radio.switchTo("wifi"),
};

export default {
  configure: (configuration: object) =>
    void (radio.configuration = configuration),
  addEventListener(listener: (state: unknown) => void) {
    listeners.add(listener);
    report();
    return () => listeners.delete(listener);
  },
  refresh: async () => report(),
};
