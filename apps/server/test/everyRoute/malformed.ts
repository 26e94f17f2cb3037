import fc from "fast-check";

/** What a database or a parser is likeliest to choke on. Every input gets each of these. */
export const worstValues = [
  "",
  "a\0b",
  "a\ud800b",
  "'%\\",
  "9".repeat(30),
  "2147483648",
  2 ** 31,
  1e308,
  1e-320,
  -1.5,
  null,
  ["a\0b"],
];

// Values at the edge of what each kind of field takes, which get further in than noise does.
const edgeTexts = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "%",
    "_",
    "\\",
    "'",
    '"',
    "%zz",
    "..",
    "a/b",
    ",",
    "ㄱ",
    "ᄀ",
    "🐦",
    "x".repeat(3000),
  ],
  ...[
    "null",
    "true",
    "NaN",
    "Infinity",
    "__proto__",
    "constructor",
    "[]",
    "{}",
  ],
  ...[
    "0",
    "-1",
    "1",
    "1.5",
    "1e308",
    "1e-320",
    "30",
    "100",
    "999999999",
    "2147483648",
    "9".repeat(30),
  ],
  ...["0_0", "-9999999999999_999999999", "9999999999999_1", "1_"],
  ...[
    "0000-01-01",
    "9999-12-31",
    "2026-02-30",
    "1900-01-01T00:00:00+23:59",
    "2099-12-31T23:59:59.999999999-23:59",
    "2026-05-01T24:00:00Z",
  ],
  ...[
    "-180,-90,180,90",
    "180,90,180,90",
    "0,0,0,0",
    "1e-320,0,1e-319,0",
    "90,180",
    "-90,-180",
    "00",
    "99999",
    "48,48,48740",
  ],
  ...[
    "00000000-0000-0000-0000-000000000000",
    "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF",
  ],
  ...[
    "bird,bird",
    "forest",
    "clear",
    "confirmed",
    "observed",
    "mine",
    "private",
    "draft",
    "closed",
    "platalea-minor",
  ],
];
const edgeNumbers = [
  0,
  -1,
  0.5,
  90,
  -90,
  180,
  -180,
  1e-320,
  1e6,
  2 ** 31,
  2 ** 53,
  1e308,
];

export const oddText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...edgeTexts) },
  { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
);

const oddNumber = fc.constantFrom(...edgeNumbers);

const oddShape = fc.oneof(
  fc.record({ lat: oddNumber, lng: oddNumber }),
  fc.record({ storagePath: oddText }),
  fc.record({
    condition: fc.constant("snow"),
    tempC: fc.oneof(oddNumber, oddText),
  }),
);

export const oddValue = fc.oneof(
  { weight: 3, arbitrary: oddText },
  { weight: 2, arbitrary: oddNumber },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  { weight: 1, arbitrary: oddShape },
  {
    weight: 1,
    arbitrary: fc.array(fc.oneof(oddText, oddShape), { maxLength: 4 }),
  },
);

/** One to three of the names, each with an odd value. A name may come twice. */
export function oddPairs(names: string[], value) {
  return fc.array(fc.tuple(fc.constantFrom(...names), value), {
    minLength: 1,
    maxLength: 3,
  });
}

const filePart =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

/** A body that is not what its Content-Type says, or is cut short. */
export const rawBody = fc.tuple(
  fc.constantFrom(
    "application/json",
    "application/json; charset=utf-16",
    "text/plain",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=b",
    ";",
  ),
  fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc.constantFrom(
      "",
      '{"a":',
      '{"__proto__":{"a":1}}',
      '{"count":1e999}',
      "[".repeat(50_000) + "]".repeat(50_000),
      "--b--\r\n",
      "--b\r\nbroken",
      `${filePart}cut short`,
      `${filePart}GIF89a\r\n--b--\r\n`,
      `--b\r\nContent-Disposition: form-data; name="id"\r\nContent-Type: application/json\r\n\r\n{\r\n${filePart}x\r\n--b--\r\n`,
    ),
  ),
);

export const oddHeader = fc.tuple(
  fc.constantFrom(
    "Authorization",
    "Range",
    "If-Range",
    "If-None-Match",
    "Accept-Encoding",
    "Content-Encoding",
    "Origin",
    "X-Forwarded-For",
  ),
  fc.oneof(
    fc.string(),
    fc.constantFrom(
      "Bearer",
      "Bearer ÿ",
      "*",
      "gzip",
      "*;q=0",
      "identity;q=0",
      "bytes=-0",
      "bytes=5-1",
      "bytes=0-1,3-4",
      "bytes=-99999",
      `bytes=${"9".repeat(30)}-`,
    ),
  ),
);
