import {
  instantSchema,
  latitudeTextSchema,
  longitudeTextSchema,
  weatherSchema,
} from "@deulpan/domain";
import { z } from "zod";
import { Refusal, type Api } from "../http";
import type { WeatherProvider } from "./provider";

const querySchema = z.object({
  lat: latitudeTextSchema,
  lng: longitudeTextSchema,
  // An offset's "+" that was not escaped arrives as a space.
  time: z.preprocess((text) => String(text).replace(" ", "+"), instantSchema),
});

export function weatherRoutes(
  app: Api,
  { weather }: { weather: WeatherProvider | null },
): void {
  app.get(
    "/weather",
    {
      schema: {
        summary: "The weather at a place, for the hour of a time",
        querystring: querySchema,
        response: { 200: weatherSchema },
      },
    },
    async ({ query: { lat, lng, time } }) => {
      if (!weather) throw new Refusal("weather_unavailable");
      const hour = new Date(time);
      hour.setUTCMinutes(0, 0, 0);
      return weather({ lat, lng }, hour).catch((cause) => {
        throw new Refusal("weather_unavailable", { cause });
      });
    },
  );
}
