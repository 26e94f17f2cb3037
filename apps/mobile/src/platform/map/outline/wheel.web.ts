import type { FollowWheel } from "./wheel";

const PIXELS_PER_STEP = 200;

export const followWheel: FollowWheel = (view, zoomAt) => {
  const element = view as unknown as HTMLElement;
  function zoom(event: WheelEvent): void {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    zoomAt(
      { x: event.clientX - left, y: event.clientY - top },
      -event.deltaY / PIXELS_PER_STEP,
    );
  }
  element.addEventListener("wheel", zoom, { passive: false });
  return () => element.removeEventListener("wheel", zoom);
};
