const en = {
  display: "Display",
  language: "Language",
  darkMode: "Dark mode",
  followDevice: "Automatic",
  on: "On",
  off: "Off",
  sync: "Sync",
  videoOnWifiOnly: "Send video on Wi-Fi only",
  videoOnWifiOnlyHint:
    "A record with a video waits for Wi-Fi; the others go at once.",
  storage: "Storage used",
  unsentBytes: "Not sent yet",
  thumbnailBytes: "Thumbnails of your records",
  clearableBytes: "Copies and cache",
  clear: "Clear",
  clearHint:
    "Clear removes only the copies and cache, which can be downloaded again. Unsent records are never touched.",
  cleared: "Cleared",
};

const ko: typeof en = {
  display: "화면",
  language: "언어",
  darkMode: "다크 모드",
  followDevice: "자동",
  on: "켬",
  off: "끔",
  sync: "동기화",
  videoOnWifiOnly: "영상은 Wi-Fi에서만 보내기",
  videoOnWifiOnlyHint:
    "영상이 있는 기록은 Wi-Fi를 기다리고, 나머지는 바로 보냅니다.",
  storage: "저장 공간",
  unsentBytes: "아직 보내지 않은 파일",
  thumbnailBytes: "내 기록의 미리보기 사진",
  clearableBytes: "사본과 캐시",
  clear: "비우기",
  clearHint:
    "다시 내려받을 수 있는 사본과 캐시만 지웁니다. 보내지 않은 기록은 지워지지 않습니다.",
  cleared: "비웠습니다",
};

export const settings = { en, ko };
