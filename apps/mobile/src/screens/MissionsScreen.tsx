export function MissionsScreen() {
  return null;
}
