// Model-compiled. outline.ts describes the notation.
export const otherInvertebrates = `
Animalia 동물계
Cnidaria 자포동물문
Scyphozoa 해파리강
Semaeostomeae 기구해파리목
Ulmaridae 느릅나무해파리과
  보름달물해파리 Aurelia aurita
Rhizostomeae 근구해파리목
Rhizostomatidae 근구해파리과
  노무라입깃해파리 Nemopilema nomurai
Anthozoa 산호충강
Alcyonacea 바다맨드라미목
Nephtheidae 곤봉바다맨드라미과
  검붉은수지맨드라미 Dendronephthya suensoni II, 밤수지맨드라미 Dendronephthya castanea II
  연수지맨드라미 Dendronephthya mollis II, 자색수지맨드라미 Dendronephthya putteri II
  흰수지맨드라미 Dendronephthya alba II
Plexauridae 총산호과
  둔한진총산호 Euplexaura crassa II, 망상맵시산호 Echinogorgia reticulata II, 측맵시산호 Echinogorgia complexa II
Ellisellidae 회초리산호과
  별혹산호 Ellisella ceratophyta II
Primnoidae 폴립산호과
  깃산호 Plumarella spinosa II, 착생깃산호 Plumarella adhaerans II
Scleractinia 돌산호목
Dendrophylliidae 나무돌산호과
  유착나무돌산호 Dendrophyllia cribrosa II, 잔가지나무돌산호 Dendrophyllia ijimai II
  금빛나팔돌산호 Tubastraea coccinea II
Antipatharia 각산호목
Myriopathidae 해송과
  해송 Myriopathes japonica II
Actiniaria 해변말미잘목
Actiniidae 해변말미잘과
  풀색꽃해변말미잘 Anthopleura fuscoviridis
Mollusca 연체동물문
Gastropoda 복족강
Trochida 밤고둥목
Turbinidae 소라과
  소라 Turbo cornutus
Cycloneritida 갈고둥목
Neritidae 갈고둥과
  기수갈고둥 Clithon retropictum II
Architaenioglossa 고설목
Viviparidae 논우렁이과
  논우렁이 Cipangopaludina chinensis malleata
Ampullariidae 사과우렁이과
  왕우렁이 Pomacea canaliculata
Sorbeoconcha 흡강목
Pleuroceridae 다슬기과
  다슬기 Semisulcospira libertina, 염주알다슬기 Koreoleptoxis nodifila II
Potamididae 갯고둥과
  동다리 Cerithidea rhizophorarum
Littorinimorpha 총알고둥목
Littorinidae 총알고둥과
  총알고둥 Littorina brevicula
Naticidae 구슬우렁이과
  큰구슬우렁이 Neverita didyma
Charoniidae 장군나팔고둥과
  나팔고둥 Charonia lampas I
Neogastropoda 신복족목
Muricidae 뿔소라과
  대수리 Reishia clavigera, 피뿔고둥 Rapana venosa
Aplysiida 군소목
Aplysiidae 군소과
  군소 Aplysia kurodai
Ellobiida 대추귀고둥목
Ellobiidae 대추귀고둥과
  대추귀고둥 Ellobium chinense II
Stylommatophora 병안목
Bradybaenidae 달팽이과
  달팽이 Acusta despecta sieboldiana, 참달팽이 Koreanohadra koreana II, 울릉도달팽이 Karaftohelix adamsi II
Camaenidae 외줄달팽이과
  거제외줄달팽이 Satsuma myomphala II
Philomycidae 민달팽이과
  민달팽이 Meghimatium bilineatum
Bivalvia 이매패강
Mytilida 홍합목
Mytilidae 홍합과
  지중해담치 Mytilus galloprovincialis
Ostreida 굴목
Ostreidae 굴과
  굴 Magallana gigas
Unionida 석패목
Unionidae 석패과
  말조개 Unio douglasiae, 귀이빨대칭이 Cristaria plicata I, 두드럭조개 Aculamprotula coreana I
Venerida 백합목
Veneridae 백합과
  바지락 Ruditapes philippinarum, 가무락조개 Cyclina sinensis
Cyrenidae 재첩과
  재첩 Corbicula fluminea
Cephalopoda 두족강
Octopoda 문어목
Octopodidae 문어과
  낙지 Octopus minor
Arthropoda 절지동물문
Arachnida 거미강
Araneae 거미목
Araneidae 왕거미과
  무당거미 Nephila clavata, 긴호랑거미 Argiope bruennichi, 호랑거미 Argiope amoena, 꼬마호랑거미 Argiope minuta
  산왕거미 Araneus ventricosus
Thomisidae 게거미과
  꽃게거미 Ebrechtella tricuspidata
Lycosidae 늑대거미과
  별늑대거미 Pardosa astrigera
Pisauridae 닷거미과
  황닷거미 Dolomedes sulfureus
Dictynidae 잎거미과
  물거미 Argyroneta aquatica II
Chilopoda 순각강
Scutigeromorpha 그리마목
Scutigeridae 그리마과
  혹그리마 Thereuonema tuberculata
Thecostraca 초갑강
Pollicipedomorpha 거북손목
Pollicipedidae 거북손과
  거북손 Capitulum mitella
Branchiopoda 새각강
Notostraca 배갑목
Triopsidae 투구새우과
  긴꼬리투구새우 Triops longicaudatus
Malacostraca 연갑강
Isopoda 등각목
Armadillidiidae 공벌레과
  공벌레 Armadillidium vulgare
Ligiidae 갯강구과
  갯강구 Ligia exotica
Amphipoda 단각목
Gammaridae 옆새우과
  칼세오리옆새우 Gammarus zeongogensis II
Decapoda 십각목
Palaemonidae 징거미새우과
  줄새우 Palaemon paucidens, 징거미새우 Macrobrachium nipponense
Cambaroididae 가재과
  가재 Cambaroides similis
Cambaridae 미국가재과
  미국가재 Procambarus clarkii X
Portunidae 꽃게과
  꽃게 Portunus trituberculatus, 민꽃게 Charybdis japonica
Sesarmidae 사각게과
  도둑게 Chiromantes haematocheir, 말똥게 Chiromantes dehaani, 붉은발말똥게 Sesarmops intermedius II
Varunidae 참게과
  참게 Eriocheir sinensis, 방게 Helice tridens, 풀게 Hemigrapsus penicillatus
  무늬발게 Hemigrapsus sanguineus, 갯게 Chasmagnathus convexus II, 남방방게 Pseudohelice subquadrata I
Macrophthalmidae 칠게과
  칠게 Macrophthalmus japonicus
Dotillidae 콩게과
  엽낭게 Scopimera globosa
Ocypodidae 달랑게과
  달랑게 Ocypode stimpsoni, 농게 Tubuca arcuata, 흰발농게 Austruca lactea II
Echinodermata 극피동물문
Asteroidea 불가사리강
Valvatida 연변목
Asterinidae 별불가사리과
  별불가사리 Patiria pectinifera
Forcipulatida 차극목
Asteriidae 불가사리과
  아무르불가사리 Asterias amurensis
Ophiuroidea 거미불가사리강
Ophiurida 거미불가사리목
Ophiacanthidae 침거미불가사리과
  선침거미불가사리 Ophiacantha linea II
Echinoidea 성게강
Camarodonta 공치목
Echinometridae 만두성게과
  보라성게 Heliocidaris crassispina
Spatangoida 염통성게목
Maretiidae 염통성게과
  의염통성게 Nacospatangus alta II
Holothuroidea 해삼강
Aspidochirotida 순수목
Stichopodidae 돌기해삼과
  돌기해삼 Apostichopus japonicus
`;
