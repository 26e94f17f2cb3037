export function ObserverScreen() {
  return null;
}
