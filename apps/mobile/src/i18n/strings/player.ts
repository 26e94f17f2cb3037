const en = {
  play: { audio: "Play sound", video: "Play video" },
  pause: { audio: "Pause sound", video: "Pause video" },
  progress: "Playback position",
  failed: "This clip could not be played. Check your connection and try again.",
};

const ko: typeof en = {
  play: { audio: "소리 재생", video: "영상 재생" },
  pause: { audio: "소리 일시정지", video: "영상 일시정지" },
  progress: "재생 위치",
  failed: "재생하지 못했습니다. 네트워크 연결을 확인하고 다시 시도하세요.",
};

export const player = { en, ko };
