import { z } from "zod";
import { problem, type Problem } from "./problems";

// NUL and unpaired surrogates survive neither PostgreSQL nor UTF-8.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Users' text: trimmed, in NFC, and measured in characters as people count them. */
export function textSchema(
  length: { min?: number; max: number },
  key: Problem,
) {
  const { min = 0, max } = length;
  return z
    .string(problem(key))
    .trim()
    .normalize("NFC")
    .refine((text) => !UNSTORABLE.test(text), problem("textUnreadable"))
    .refine((text) => {
      const characters = [...text].length;
      return characters >= min && characters <= max;
    }, problem(key));
}

export const idSchema = z.guid().toLowerCase();

export const speciesIdSchema = z
  .string(problem("speciesRequired"))
  .regex(/^[\w-]{1,80}$/, problem("speciesRequired"));

export const regionCodeSchema = z
  .string()
  .regex(/^\d{2}(\d{3})?$/, problem("regionInvalid"));

export const dateSchema = z.iso.date(problem("dateInvalid"));

export const instantSchema = z.iso
  .datetime({ offset: true, ...problem("timeInvalid") })
  .regex(/^(19|20)\d\d/, problem("timeInvalid"));
