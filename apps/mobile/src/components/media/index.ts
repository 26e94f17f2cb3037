export * from "./clipTime";
export * from "./SoundPlayer";
export * from "./VideoPlayer";
