export * from "./Feed";
export * from "./NearbyFeed";
