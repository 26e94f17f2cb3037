const en = {
  savedAgo: "Saved on this device {{ago}}",
  arrivals_one: "{{count, number}} new record",
  arrivals_other: "{{count, number}} new records",
  showLatest: "Show the latest",
};

const ko: typeof en = {
  savedAgo: "{{ago}}에 기기에 저장한 내용입니다",
  arrivals_one: "새 기록 {{count, number}}건",
  arrivals_other: "새 기록 {{count, number}}건",
  showLatest: "최신 기록 보기",
};

export const records = { en, ko };
