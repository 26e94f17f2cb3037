export { regionRoutes } from "./routes";
