/** Titles, by route name. */
const en = {
  Home: "Home",
  Explore: "Explore",
  Map: "Map",
  Missions: "Missions",
  Profile: "Profile",
  Welcome: "Welcome",
  Tabs: "Deulpan",
  SignIn: "Sign in",
  SignUp: "Sign up",
  EditProfile: "Edit profile",
  Settings: "Settings",
  RecordForm: "New record",
  Record: "Record",
  Observer: "Observer",
  SpeciesSearch: "Species search",
  Species: "Species info",
  Mission: "Mission",
  MissionEditor: "New mission",
};

const ko: typeof en = {
  Home: "홈",
  Explore: "탐색",
  Map: "지도",
  Missions: "미션",
  Profile: "내 기록",
  Welcome: "환영합니다",
  Tabs: "들판",
  SignIn: "로그인",
  SignUp: "회원가입",
  EditProfile: "프로필 수정",
  Settings: "설정",
  RecordForm: "새 기록",
  Record: "관찰 기록",
  Observer: "관찰자",
  SpeciesSearch: "종 검색",
  Species: "종 정보",
  Mission: "미션",
  MissionEditor: "새 미션",
};

export const screens = { en, ko };
