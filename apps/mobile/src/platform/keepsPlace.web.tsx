// In a browser the navigators take a covered screen out of the layout. Its list would
// measure nothing and lose its place, so such a screen is made invisible instead.
// A list in another tab is hidden too, which takes its rows out of the keyboard's order.
const RULES = `[style*="display: none"]:has([data-testid="record-list"]) {
  display: flex !important;
  visibility: hidden;
}
[aria-hidden="true"] [data-testid="record-list"] {
  visibility: hidden;
}`;

export function KeepsPlace() {
  return (
    <style href="keeps-place" precedence="default">
      {RULES}
    </style>
  );
}
