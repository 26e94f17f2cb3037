const en = {
  editTitle: "Edit record",
  takePhoto: "Take a photo",
  camera: "Camera",
  gallery: "Gallery",
  attaching_one: "Attaching {{count}} file…",
  attaching_other: "Attaching {{count}} files…",
  stillAttaching: "Wait until the files are attached",
  remove: "Remove {{name}}",
  moveEarlier: "Move {{name}} earlier",
  moveLater: "Move {{name}} later",
  recording: "Recording",
  stopRecording: "Stop and attach",
  capture: {
    camera_denied:
      "The camera is not allowed. Allow it in your device's settings, or use the gallery.",
    microphone_denied:
      "The microphone is not allowed. Allow it in your device's settings.",
    video_set_aside:
      "The video is too long, so it was saved to your gallery. Trim it there, then add it.",
    capture_failed:
      "The file could not be read from this device. Try again, or choose another.",
  },
  speciesHint: "Leave it unknown, and others can suggest a name.",
  protectedHint: "A protected species: others see only its rough area.",
  time: {
    fromFile: "When it was taken",
    undated: "The file does not say when it was taken. Check the time.",
    hour: "Hour",
    minute: "Minute",
  },
  place: {
    choose: "Choose on the map",
    observer: "Your pin",
    file: "Where it was taken",
    gps: "GPS",
    awaitingFix: "Waiting for GPS. You can also drop a pin.",
    needsPin: "The file does not say where it was taken, so drop a pin.",
    denied: "Location is off or not allowed, so drop a pin.",
    outside: "Outside Korea",
    useHere: "It was where I am now",
  },
  weather: {
    temperature: "Temperature (°C)",
    failed:
      "The weather could not be looked up. You can choose it, or leave it.",
    sample: "A sample reading, not the real weather. Change it, or confirm it.",
    confirm: "Confirm",
  },
  visibility: {
    public: "Everyone can see it, with its place.",
    private:
      "Only you can see it. It stays off the feed, the map and missions.",
  },
  saveAndNext: "Save and next",
  saved: "Saved",
  keptForLater: "Not saved yet. It will be here when you come back.",
  restored: "You had not saved this yet.",
  startOver: "Start over",
  autosaveFailed:
    "This form cannot be kept on the device. Free some space before you leave it.",
  discardTitle: "Discard this record?",
  discardMessage:
    "This deletes what you entered, and the photos, videos and sounds that you added.",
  unreadable: "Your unsaved form could not be read. Nothing was changed.",
  gone: "This record is not on this phone",
  goneHint: "It was deleted, or your records are still downloading.",
};

const ko: typeof en = {
  editTitle: "기록 수정",
  takePhoto: "사진 찍기",
  camera: "카메라",
  gallery: "갤러리",
  attaching_one: "파일 {{count}}개 첨부 중…",
  attaching_other: "파일 {{count}}개 첨부 중…",
  stillAttaching: "첨부가 끝날 때까지 기다려 주세요",
  remove: "{{name}} 빼기",
  moveEarlier: "{{name}} 앞으로 옮기기",
  moveLater: "{{name}} 뒤로 옮기기",
  recording: "녹음 중",
  stopRecording: "녹음 마치고 첨부",
  capture: {
    camera_denied:
      "카메라 권한이 없습니다. 기기 설정에서 허용하거나 갤러리에서 고르세요.",
    microphone_denied: "마이크 권한이 없습니다. 기기 설정에서 허용하세요.",
    video_set_aside:
      "영상이 너무 길어 갤러리에 저장했습니다. 갤러리에서 자른 뒤 추가하세요.",
    capture_failed:
      "기기에서 파일을 가져오지 못했습니다. 다시 시도하거나 다른 파일을 고르세요.",
  },
  speciesHint: "이름을 모르면 비워 두세요. 다른 사람이 제안해 줄 수 있습니다.",
  protectedHint: "보호종이므로 다른 사람에게는 대략적인 위치만 보입니다.",
  time: {
    fromFile: "촬영·녹음한 시각",
    undated: "파일에 촬영 시각이 없습니다. 시각을 확인하세요.",
    hour: "시",
    minute: "분",
  },
  place: {
    choose: "지도에서 고르기",
    observer: "직접 지정한 위치",
    file: "촬영한 위치",
    gps: "GPS",
    awaitingFix: "GPS 신호를 기다리는 중입니다. 핀을 직접 놓아도 됩니다.",
    needsPin: "파일에 촬영 위치가 없습니다. 핀을 놓아 주세요.",
    denied: "위치가 꺼져 있거나 권한이 없습니다. 핀을 놓아 주세요.",
    outside: "한국 밖의 위치입니다",
    useHere: "지금 있는 곳에서 봤습니다",
  },
  weather: {
    temperature: "기온(°C)",
    failed: "날씨를 불러오지 못했습니다. 직접 고르거나 비워 두세요.",
    sample: "실제 날씨가 아닌 예시입니다. 맞으면 확인하세요.",
    confirm: "확인",
  },
  visibility: {
    public: "누구나 이 기록과 위치를 볼 수 있습니다.",
    private: "나만 볼 수 있습니다. 피드, 지도, 미션에 나오지 않습니다.",
  },
  saveAndNext: "저장하고 다음 기록",
  saved: "저장했습니다",
  keptForLater: "아직 저장하지 않았습니다. 돌아오면 이어서 쓸 수 있습니다.",
  restored: "저장하지 않은 내용을 불러왔습니다.",
  startOver: "새로 쓰기",
  autosaveFailed:
    "쓰던 내용을 기기에 보관하지 못했습니다. 나가기 전에 저장 공간을 비우세요.",
  discardTitle: "이 기록을 버릴까요?",
  discardMessage: "입력한 내용과 새로 첨부한 사진, 영상, 소리가 지워집니다.",
  unreadable: "쓰던 기록을 읽지 못했습니다. 저장된 내용은 그대로 있습니다.",
  gone: "이 기기에 없는 기록입니다",
  goneHint: "삭제되었거나, 아직 내 기록을 내려받는 중입니다.",
};

export const recordForm = { en, ko };
