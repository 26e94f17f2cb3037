import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Freeze } from "react-freeze";

type KeepsPlaceProps = { children: ReactNode };

/** A browser gives a covered screen no size, and a list that measured itself then would lose its place. */
export function KeepsPlace({ children }: KeepsPlaceProps) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
