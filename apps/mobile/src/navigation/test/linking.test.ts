import { getStateFromPath } from "@react-navigation/native";
import { linking } from "../linking";

function screensFor(url) {
  const path = url.replace(linking.prefixes[0], "");
  return getStateFromPath(path, linking.config)?.routes;
}

// As the server's sign-in and share pages write them.
test.each([
  ["deulpan://sign-in?token=a-b_c", "SignIn", { token: "a-b_c" }],
  ["deulpan://records/r1", "Record", { id: "r1" }],
  ["deulpan://missions/m1", "Mission", { id: "m1" }],
])("%s opens %s, with the tabs to go back to", (url, name, params) => {
  expect(screensFor(url)).toMatchObject([{ name: "Tabs" }, { name, params }]);
});

test("an unknown link opens nothing", () => {
  expect(screensFor("deulpan://nowhere/1")).toBeUndefined();
});
