// A stand-in phone. Its answers follow each library's native source, for the platform under test.
import { foreground } from "./appState";
import { keyValues } from "./asyncStorage";
import { microphone, speaker } from "./av";
import { disk } from "./fileSystem";
import { picker } from "./imagePicker";
import { gps } from "./location";
import { library } from "./mediaLibrary";
import { radio } from "./netInfo";
import { keychain } from "./secureStore";

export { scheduler } from "./backgroundTasks";
export {
  disk,
  foreground,
  gps,
  keychain,
  keyValues,
  library,
  microphone,
  picker,
  radio,
  speaker,
};

export function resetPhone() {
  for (const part of [
    disk,
    foreground,
    gps,
    keychain,
    keyValues,
    library,
    microphone,
    picker,
    radio,
    speaker,
  ])
    part.reset();
}
