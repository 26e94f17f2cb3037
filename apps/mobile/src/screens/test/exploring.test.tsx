import {
  encodeSpeciesPack,
  filterPredicate,
  filterQuerySchema,
  localMonthOf,
} from "@deulpan/domain";
import { buildObservation, buildSpeciesName } from "@deulpan/domain/fixtures";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import { setupServer } from "msw/node";
import { gps } from "../../../test/phone";
import type { StackParams } from "../../constants";
import { serverAddress } from "../../platform/serverAddress";
import { AppProviders } from "../../providers";
import { serverApi } from "../../store/serverApi";
import { signedOut } from "../../store/session";
import { speciesChanged } from "../../store/speciesState";
import { store } from "../../store/store";
import { ExploreScreen } from "../ExploreScreen";
import { MapScreen } from "../MapScreen";
import { SpeciesScreen } from "../SpeciesScreen";
import { SpeciesSearchScreen } from "../SpeciesSearchScreen";

configure({ asyncUtilTimeout: 20_000 });

const spoonbill = {
  ...buildSpeciesName({
    id: "platalea-minor",
    koreanName: "저어새",
    scientificName: "Platalea minor",
    nationalStatus: "멸종위기 야생생물 I급, 천연기념물",
    protectionGrade: "I",
  }),
  hierarchy: [
    { rank: "family", name: "Threskiornithidae", koreanName: "저어새과" },
  ],
  externalTsn: null,
};
const jeju = { lat: 33.45, lng: 126.56 };
const records = [
  buildObservation({
    taxonGroup: "bird",
    observedAt: "1996-04-02T09:00:00+09:00",
  }),
  buildObservation({
    taxonGroup: "bird",
    observedAt: "2024-05-02T09:00:00+09:00",
  }),
  buildObservation({
    taxonGroup: "plant",
    observedAt: "2024-09-02T09:00:00+09:00",
    ...jeju,
  }),
];

let serverDown;

function route(path, answer) {
  return http.get(serverAddress + path, ({ request }) => {
    if (serverDown) return HttpResponse.error();
    const query = Object.fromEntries(new URL(request.url).searchParams);
    const matches = records.filter(
      filterPredicate(filterQuerySchema.parse(query)),
    );
    return HttpResponse.json(answer(matches));
  });
}

const server = setupServer(
  route("/observations", (items) => ({ items, nextCursor: null })),
  route("/observations/map", (matches) => ({
    points: matches.map((record) => ({ ...record, count: 1 })),
  })),
  route("/observations/summary", (matches) => ({
    total: matches.length,
    byMonth: matches.map(({ observedAt }) => ({
      month: localMonthOf(observedAt),
      count: 1,
    })),
  })),
  route("/species/pack", () => JSON.parse(encodeSpeciesPack([spoonbill]))),
  route(`/species/${spoonbill.id}`, () => ({
    ...spoonbill,
    recordCount: 7,
    recordsByMonth: [0, 0, 0, 0, 7, 0, 0, 0, 0, 0, 0, 0],
  })),
);

const Stack = createNativeStackNavigator<StackParams>();

function show(Screen) {
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={Screen} />
        <Stack.Screen name="Species" component={SpeciesScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: AppProviders },
  );
}

function showMap() {
  show(MapScreen);
  fireEvent(screen.getByLabelText("Map"), "layout", {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

const sees = async (text) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const search = (text) =>
  fireEvent.changeText(
    screen.getByLabelText("Korean or scientific name"),
    text,
  );

beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
afterAll(() => server.close());
beforeEach(() => {
  serverDown = false;
  gps.granted = false;
  store.dispatch(signedOut());
  store.dispatch(speciesChanged({ list: null, read: false }));
});
// This also ends the cache's timers.
afterEach(() =>
  act(async () => void store.dispatch(serverApi.util.resetApiState())),
);

describe("Explore", () => {
  test("a tapped year opens its months, and a tapped month narrows the dates", async () => {
    show(ExploreScreen);
    await sees("3 records");
    await press("By year");
    await press("2024: 2 records");
    await sees("2 records");
    await press("May 2024: 1 record");
    await sees("1 record");
    await press("Remove filter: May 2024");
    await sees("3 records");
  });

  test("a month of an earlier year is a few taps away in the dates sheet", async () => {
    show(ExploreScreen);
    await press("Dates");
    for (let year = new Date().getFullYear() - 1; year >= 2024; year--)
      await press(`Show ${year}`);
    await press("2024", "radio");
    await sees("2 records");
    await press("May 2024", "radio");
    await sees("1 record");
  });

  test("with no match it says so, and offers to clear the filters", async () => {
    show(ExploreScreen);
    await press("Taxon group");
    await press("Fungus", "checkbox");
    await press("Done");
    await sees("No matches; widen your filters");
    await press("Clear filters");
    await sees("3 records");
  });
});

describe("Map", () => {
  test("it opens on an observer who has given permission, and can show the rest", async () => {
    gps.granted = true;
    gps.report({ lat: 37.56, lng: 126.97, accuracyM: 10 });
    showMap();
    await sees("No records in this area");
    expect(screen.getByLabelText("Your location")).toBeOnTheScreen();
    await press("Show all");
    expect(
      await screen.findByRole("button", { name: "1 record: Plant" }),
    ).toBeOnTheScreen();
  });

  test("a server that is down is named, and Retry brings the points", async () => {
    serverDown = true;
    showMap();
    await sees("Cannot connect");
    serverDown = false;
    await press("Retry");
    expect(
      await screen.findByRole("button", { name: "2 records, mostly Bird" }),
    ).toBeOnTheScreen();
  });

  test("old points never stand in for a filter that could not be read", async () => {
    showMap();
    await screen.findByRole("button", { name: "1 record: Plant" });
    serverDown = true;
    await press("Needs a name", "checkbox");
    await sees("Cannot connect");
    expect(screen.queryByRole("button", { name: /^\d+ record/ })).toBeNull();
  });
});

describe("Species", () => {
  test("a search leads to the status, hierarchy and months", async () => {
    show(SpeciesSearchScreen);
    search("ㅈㅇㅅ");
    await press("저어새, Platalea minor, Bird");
    await sees("7 records");
    await sees("Endangered wildlife, class I · Natural monument");
    await sees("Threskiornithidae");
    expect(screen.getByLabelText("May: 7 records")).toBeOnTheScreen();
  });

  test("offline, only the counts are missing", async () => {
    show(SpeciesSearchScreen);
    await sees(/^Search 1 species/);
    serverDown = true;
    search("platalea");
    await press(/^저어새/);
    await sees("Record counts need a connection.");
    await sees("Threskiornithidae");
  });

  test("a list that was never downloaded is not taken for no match", async () => {
    serverDown = true;
    show(SpeciesSearchScreen);
    search("참새");
    await sees("The species list has not been downloaded yet");
    serverDown = false;
    await press("Retry");
    await sees("No species matches “참새”");
  });
});
