import { authRoutes, linkRoutes, profileRoutes } from "./accounts";
import { healthRoutes } from "./health";
import type { Api } from "./http";
import { mediaRoutes } from "./media";
import { browseRoutes, observationRoutes } from "./observations";
import type { Services } from "./services";
import { weatherRoutes } from "./weather";

export async function addRoutes(app: Api, services: Services): Promise<void> {
  healthRoutes(app, services);
  authRoutes(app, services);
  linkRoutes(app, services);
  profileRoutes(app, services);
  mediaRoutes(app, services);
  observationRoutes(app, services);
  browseRoutes(app, services);
  weatherRoutes(app, services);
}
