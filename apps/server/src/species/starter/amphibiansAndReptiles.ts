// Model-compiled. outline.ts describes the notation.
export const amphibiansAndReptiles = `
Animalia 동물계
Chordata 척삭동물문
Amphibia 양서강
Caudata 유미목
Hynobiidae 도롱뇽과
  도롱뇽 Hynobius leechii, 제주도롱뇽 Hynobius quelpaertensis, 고리도롱뇽 Hynobius yangi II
  한국꼬리치레도롱뇽 Onychodactylus koreanus
Plethodontidae 미주도롱뇽과
  이끼도롱뇽 Karsenia koreana
Anura 무미목
Bombinatoridae 무당개구리과
  무당개구리 Bombina orientalis
Bufonidae 두꺼비과
  두꺼비 Bufo gargarizans, 물두꺼비 Bufo stejnegeri
Hylidae 청개구리과
  청개구리 Dryophytes japonica, 수원청개구리 Dryophytes suweonensis I
Microhylidae 맹꽁이과
  맹꽁이 Kaloula borealis II
Ranidae 개구리과
  참개구리 Pelophylax nigromaculatus, 금개구리 Pelophylax chosenicus II, 옴개구리 Glandirana rugosa
  한국산개구리 Rana coreana, 큰산개구리 Rana uenoi, 계곡산개구리 Rana huanrenensis
  황소개구리 Lithobates catesbeianus X
Reptilia 파충강
Testudines 거북목
Trionychidae 자라과
  자라 Pelodiscus maackii
Geoemydidae 남생이과
  남생이 Mauremys reevesii II M
Emydidae 늪거북과
  붉은귀거북 Trachemys scripta X, 리버쿠터 Pseudemys concinna X
Cheloniidae 바다거북과
  붉은바다거북 Caretta caretta
Squamata 유린목
Gekkonidae 도마뱀부치과
  도마뱀부치 Gekko japonicus
Scincidae 도마뱀과
  도마뱀 Scincella vandenburghi
Lacertidae 장지뱀과
  아무르장지뱀 Takydromus amurensis, 줄장지뱀 Takydromus wolteri, 표범장지뱀 Eremias argus II
Colubridae 뱀과
  누룩뱀 Elaphe dione, 구렁이 Elaphe schrenckii II, 무자치 Oocatochus rufodorsatus
  유혈목이 Rhabdophis tigrinus, 능구렁이 Dinodon rufozonatum, 대륙유혈목이 Amphiesma vibakari
  실뱀 Hierophis spinalis, 비바리뱀 Sibynophis chinensis I
Viperidae 살모사과
  쇠살모사 Gloydius ussuriensis, 살모사 Gloydius brevicaudus, 까치살모사 Gloydius saxatilis
`;
