import fc from "fast-check";
import {
  identificationAfterBacking,
  statusAfterOwnerNaming,
  type Identification,
} from "../identification";

/** A record as its owner and identifiers act on it. */
function newRecord() {
  const authors = new Map<string, string>();
  const backing = new Map<string, string>();
  let accepted: string | null = null;
  let current: Identification = { idStatus: "unknown", speciesId: null };

  function agreements(speciesId: string | null) {
    return [...backing].filter(
      ([person, name]) => name === speciesId && authors.get(name) !== person,
    ).length;
  }
  function names() {
    return [...authors.keys()].map((speciesId) => ({
      speciesId,
      agreeCount: agreements(speciesId),
      accepted: speciesId === accepted,
    }));
  }
  return {
    agreements,
    state: () => ({ ...current, accepted }),
    back(speciesId: string, ...people: string[]) {
      for (const person of people) {
        const before = names();
        if (!authors.has(speciesId)) authors.set(speciesId, person);
        backing.set(person, speciesId);
        current = identificationAfterBacking(current, before, names());
      }
      return current;
    },
    accept(speciesId: string) {
      if (!authors.has(speciesId)) return;
      accepted = speciesId;
      current = { idStatus: "confirmed", speciesId };
    },
    enter(speciesId: string | null) {
      accepted = null;
      const idStatus = statusAfterOwnerNaming(speciesId, authors.size > 0);
      current = { idStatus, speciesId };
    },
  };
}

function confirmed(speciesId: string) {
  return { idStatus: "confirmed", speciesId };
}

test("a name is confirmed by two agreements beyond its author", () => {
  const record = newRecord();
  const unnamed = { idStatus: "suggested", speciesId: null };
  expect(record.back("tit", "b")).toEqual(unnamed);
  expect(record.back("tit", "b", "c", "c")).toEqual(unnamed);
  expect(record.back("tit", "d")).toEqual(confirmed("tit"));
});

test("a rival needs more agreements than the confirmed name", () => {
  const record = newRecord();
  record.back("tit", "b", "c", "d");
  expect(record.back("jay", "e", "f", "g")).toEqual(confirmed("tit"));
  expect(record.back("jay", "h")).toEqual(confirmed("jay"));
});

test("a tied rival takes over when the confirmed name loses a backer", () => {
  const record = newRecord();
  record.back("tit", "b", "c", "d");
  record.back("jay", "e", "f", "g");
  expect(record.back("owl", "c")).toEqual(confirmed("jay"));
});

test("a name that the owner replaced returns only with a new agreement", () => {
  const record = newRecord();
  record.back("tit", "b", "c", "d");
  record.enter("jay");
  const owners = { idStatus: "suggested", speciesId: "jay" };
  expect(record.back("owl", "e")).toEqual(owners);
  expect(record.back("tit", "d")).toEqual(owners);
  expect(record.back("tit", "f")).toEqual(confirmed("tit"));
});

test("clearing the species gives unknown only while nothing is suggested", () => {
  expect(statusAfterOwnerNaming(null, false)).toBe("unknown");
  expect(statusAfterOwnerNaming(null, true)).toBe("suggested");
  expect(statusAfterOwnerNaming("tit", false)).toBe("suggested");
});

test("the rules hold through any sequence of suggesting, accepting and renaming", () => {
  const step = fc.record({
    act: fc.constantFrom(...Array(10).fill("back"), "accept", "enter", "clear"),
    name: fc.constantFrom("tit", "jay", "owl"),
    person: fc.constantFrom(..."abcdefgh"),
  });
  const steps = fc.array(step, { maxLength: 60, size: "max" });

  fc.assert(
    fc.property(steps, (sequence) => {
      const record = newRecord();
      for (const { act, name, person } of sequence) {
        if (act === "accept") record.accept(name);
        else if (act !== "back") record.enter(act === "enter" ? name : null);
        else checkBacking(record, name, person);
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

function checkBacking(
  record: ReturnType<typeof newRecord>,
  name: string,
  person: string,
) {
  const was = record.state();
  const had = record.agreements(name);
  const now = record.back(name, person);
  const has = record.agreements(name);
  const wasConfirmed = was.idStatus === "confirmed";
  const toBeat = wasConfirmed ? record.agreements(was.speciesId) : 0;

  if (was.accepted) expect(now).toEqual(confirmed(was.accepted));
  else if (has > had && has >= 2 && !wasConfirmed)
    expect(now).toEqual(confirmed(name));
  else if (has > had && has >= 2 && has > toBeat)
    expect(now.speciesId).not.toBe(was.speciesId);

  if (now.speciesId !== was.speciesId) {
    expect(now.idStatus).toBe("confirmed");
    expect(record.agreements(now.speciesId)).toBeGreaterThan(
      Math.max(1, toBeat),
    );
  }
  if (wasConfirmed) expect(now.idStatus).toBe("confirmed");
  expect(now.idStatus).not.toBe("unknown");
  expect(record.back(name, person)).toEqual(now);
}
