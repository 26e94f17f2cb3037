const en = {
  pickTitle: "Choose a species",
  search: "Korean or scientific name",
  prompt: "Search {{count, number}} species, offline too",
  promptHint: "Initial consonants work as well: ㅈㅂㄱㄹ finds 직박구리.",
  noMatch: "No species matches “{{query}}”",
  noMatchHint: "Try fewer letters, or the scientific name.",
  missing: "The species list has not been downloaded yet",
  missingHint:
    "It downloads once you are online, and then works with no signal. A record can be saved without a name.",
  records: "Records",
  noRecords: "No public records yet",
  countsOffline: "Record counts need a connection.",
  months: "Months recorded",
  narrowMonth: "MMM",
  classification: "Classification",
  nationalStatus: "National status",
  noStatus: "None listed",
  nationalNumber: "KTSN",
  rank: {
    kingdom: "Kingdom",
    phylum: "Phylum",
    class: "Class",
    order: "Order",
    family: "Family",
    species: "Species",
  },
};

const ko: typeof en = {
  pickTitle: "종 선택",
  search: "국명 또는 학명",
  prompt: "{{count, number}}종을 오프라인에서도 검색할 수 있습니다",
  promptHint: "초성으로도 찾습니다. 예: ㅈㅂㄱㄹ → 직박구리",
  noMatch: "‘{{query}}’에 맞는 종이 없습니다",
  noMatchHint: "글자 수를 줄이거나 학명으로 찾아보세요.",
  missing: "종 목록을 아직 내려받지 못했습니다",
  missingHint:
    "한 번 연결되면 자동으로 내려받고, 그 뒤로는 신호가 없어도 검색됩니다. 이름 없이도 기록은 저장할 수 있습니다.",
  records: "기록 보기",
  noRecords: "아직 공개 기록이 없습니다",
  countsOffline: "기록 수는 연결된 뒤에 볼 수 있습니다.",
  months: "기록된 달",
  narrowMonth: "M",
  classification: "분류 체계",
  nationalStatus: "국가 지정",
  noStatus: "해당 없음",
  nationalNumber: "국가 종 번호",
  rank: {
    kingdom: "계",
    phylum: "문",
    class: "강",
    order: "목",
    family: "과",
    species: "종",
  },
};

export const species = { en, ko };
