import type { Point, Weather } from "@deulpan/domain";
import type { Config } from "../config";

/** The reading for the hour that starts at `hour`. Rejects when there is none. */
export type WeatherProvider = (place: Point, hour: Date) => Promise<Weather>;

async function standIn(): Promise<Weather> {
  return { condition: "clear", tempC: 20, source: "stand_in" };
}

/** Production has no provider: an invented reading must not reach real records. */
export function chooseWeatherProvider(config: Config): WeatherProvider | null {
  return config.production ? null : standIn;
}
