export function RecordFormScreen() {
  return null;
}
