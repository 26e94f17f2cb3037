import { useRef, type RefObject } from "react";
import type { ScrollView, View } from "react-native";
import { space } from "../../constants";

type Reveal = {
  page: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  /** The ref for the view around these inputs. */
  anchor(...names: string[]): (view: View | null) => void;
  /** Scrolls to the first of these inputs, or to the top. */
  reveal(names: string[]): void;
};

/** Save sits in the header, so an error may lie off screen. */
export function useReveal(): Reveal {
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const anchors = useRef(new Map<string, View | null>());

  return {
    page,
    content,
    anchor:
      (...names) =>
      (view) =>
        names.forEach((name) => anchors.current.set(name, view)),
    reveal(names) {
      const [, view] =
        [...anchors.current].find(([name]) => names.includes(name)) ?? [];
      if (!view || !content.current) return page.current?.scrollTo({ y: 0 });
      view.measureLayout(content.current, (_x, y) =>
        page.current?.scrollTo({ y: y - space.md }),
      );
    },
  };
}
