export function MissionEditorScreen() {
  return null;
}
