import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import { Marker, type LatLng, type MapMarker } from "react-native-maps";

const CENTRE = { x: 0.5, y: 0.5 };

type GoogleMarkerProps = {
  coordinate: LatLng;
  label: string;
  onPress?: () => void;
  /** Read by react-native-map-clustering, which takes any other child with a coordinate for a point. */
  cluster?: false;
  children: ReactNode;
};

/** Drawn once, since a marker that tracks its view is redrawn on every frame. Change its key to change its look. */
export function GoogleMarker({
  coordinate,
  label,
  onPress,
  children,
}: GoogleMarkerProps) {
  const marker = useRef<MapMarker>(null);
  return (
    <Marker
      ref={marker}
      coordinate={coordinate}
      anchor={CENTRE}
      tracksViewChanges={false}
      accessibilityRole={onPress ? "button" : "image"}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => marker.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}
