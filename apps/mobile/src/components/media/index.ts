export * from "./clipTime";
export * from "./SoundPlayer";
export * from "./VideoPlayer";
export * from "./MediaMosaic";
export * from "./mediaSources";
export * from "./MediaTile";
export * from "./Photo";
