export function MissionScreen() {
  return null;
}
