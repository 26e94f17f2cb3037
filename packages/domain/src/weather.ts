import { z } from "zod";
import { limits } from "./limits";
import { problem } from "./problems";
import {
  weatherConditions,
  weatherSources,
  type WeatherCondition,
} from "./vocabulary";

export const weatherSchema = z.object({
  condition: z.enum(weatherConditions),
  tempC: z
    .number(problem("temperatureInvalid"))
    .min(limits.temperatureC.min)
    .max(limits.temperatureC.max)
    .nullable()
    .default(null),
  source: z.enum(weatherSources).default("observer"),
});
export type Weather = z.output<typeof weatherSchema>;

/** A stand-in reading is a sample, so no filter may match it. */
export function filterableWeather(
  weather: Weather | null,
): WeatherCondition | null {
  return weather && weather.source !== "stand_in" ? weather.condition : null;
}
