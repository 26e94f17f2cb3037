import { Measured } from "./Measured";
import { OutlineMap } from "./outline/OutlineMap";
import type { MapProps } from "./types";

export function MapSurface(props: MapProps) {
  return (
    <Measured {...props}>
      {(size) => <OutlineMap {...props} size={size} />}
    </Measured>
  );
}
