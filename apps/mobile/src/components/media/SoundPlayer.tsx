import { useSound } from "../../platform/playback";
import { PlayerBar } from "./PlayerBar";

type SoundPlayerProps = { uri: string; durationS: number | null };

export function SoundPlayer({ uri, durationS }: SoundPlayerProps) {
  return (
    <PlayerBar kind="audio" playback={useSound(uri)} durationS={durationS} />
  );
}
