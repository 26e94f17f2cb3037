import { shortCount } from "../shortCount";

test.each([
  [999, "999", "999"],
  [1299, "1.2k", "1.2천"],
  [34_900, "34k", "3.4만"],
  [999_999, "999k", "99만"],
  [2_000_000, "2M", "200만"],
])("%d shortens to %s and %s, never upwards", (count, english, korean) => {
  expect([shortCount(count, "en"), shortCount(count, "ko")]).toEqual([
    english,
    korean,
  ]);
});
