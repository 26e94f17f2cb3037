// Model-compiled. outline.ts describes the notation.
export const fishes = `
Animalia 동물계
Chordata 척삭동물문
Petromyzontida 칠성장어강
Petromyzontiformes 칠성장어목
Petromyzontidae 칠성장어과
  칠성장어 Lethenteron japonicus II, 다묵장어 Lethenteron reissneri II
Actinopterygii 조기강
Anguilliformes 뱀장어목
Anguillidae 뱀장어과
  뱀장어 Anguilla japonica
Clupeiformes 청어목
Engraulidae 멸치과
  멸치 Engraulis japonicus
Clupeidae 청어과
  전어 Konosirus punctatus
Cypriniformes 잉어목
Cyprinidae 잉어과
  잉어 Cyprinus carpio, 붕어 Carassius auratus, 떡붕어 Carassius cuvieri, 각시붕어 Rhodeus uyekii
  한강납줄개 Rhodeus pseudosericeus II, 납자루 Acheilognathus lanceolata intermedia
  묵납자루 Acheilognathus signifer II, 임실납자루 Acheilognathus somjinensis I
  큰줄납자루 Acheilognathus majusculus II, 납지리 Acheilognathus rhombeus, 참붕어 Pseudorasbora parva
  돌고기 Pungtungia herzi, 감돌고기 Pseudopungtungia nigra I, 가는돌고기 Pseudopungtungia tenuicorpa II
  쉬리 Coreoleuciscus splendidus, 긴몰개 Squalidus gracilis majimae, 누치 Hemibarbus labeo
  참마자 Hemibarbus longirostris, 어름치 Hemibarbus mylodon II M, 모래무지 Pseudogobio esocinus
  꾸구리 Gobiobotia macrocephala II, 돌상어 Gobiobotia brevibarba II, 흰수마자 Gobiobotia naktongensis I
  모래주사 Microphysogobio koreensis I, 여울마자 Microphysogobio rapidus I
  돌마자 Microphysogobio yaluensis, 황어 Tribolodon hakonensis, 연준모치 Phoxinus phoxinus II
  버들치 Rhynchocypris oxycephalus, 금강모치 Rhynchocypris kumgangensis
  버들가지 Rhynchocypris semotilus II, 새미 Ladislavia taczanowskii II, 갈겨니 Zacco temminckii
  참갈겨니 Zacco koreanus, 피라미 Zacco platypus, 끄리 Opsariichthys uncirostris amurensis
  강준치 Erythroculter erythropterus
Cobitidae 미꾸리과
  미꾸리 Misgurnus anguillicaudatus, 미꾸라지 Misgurnus mizolepis, 참종개 Iksookimia koreensis
  부안종개 Iksookimia pumila II, 미호종개 Cobitis choii I M, 얼룩새코미꾸리 Koreocobitis naktongensis I
  좀수수치 Kichulchoia brevifasciata I
Siluriformes 메기목
Siluridae 메기과
  메기 Silurus asotus
Bagridae 동자개과
  동자개 Pseudobagrus fulvidraco, 꼬치동자개 Pseudobagrus brevicorpus I M
Amblycipitidae 퉁가리과
  퉁가리 Liobagrus andersoni, 퉁사리 Liobagrus obesus I
Osmeriformes 바다빙어목
Osmeridae 바다빙어과
  빙어 Hypomesus nipponensis, 은어 Plecoglossus altivelis
Salmoniformes 연어목
Salmonidae 연어과
  열목어 Brachymystax lenok tsinlingensis II, 연어 Oncorhynchus keta
Mugiliformes 숭어목
Mugilidae 숭어과
  숭어 Mugil cephalus
Beloniformes 동갈치목
Adrianichthyidae 송사리과
  송사리 Oryzias latipes, 대륙송사리 Oryzias sinensis
Gasterosteiformes 큰가시고기목
Gasterosteidae 큰가시고기과
  가시고기 Pungitius sinensis II
Scorpaeniformes 쏨뱅이목
Scorpaenidae 양볼락과
  조피볼락 Sebastes schlegelii, 볼락 Sebastes inermis
Hexagrammidae 쥐노래미과
  쥐노래미 Hexagrammos otakii
Cottidae 둑중개과
  둑중개 Cottus koreanus II, 한둑중개 Cottus hangiongensis II
Perciformes 농어목
Centropomidae 꺽지과
  꺽지 Coreoperca herzi, 꺽저기 Coreoperca kawamebari II, 쏘가리 Siniperca scherzeri
Centrarchidae 검정우럭과
  블루길 Lepomis macrochirus X, 배스 Micropterus salmoides X
Sparidae 도미과
  감성돔 Acanthopagrus schlegelii, 참돔 Pagrus major
Odontobutidae 동사리과
  동사리 Odontobutis platycephala, 얼록동사리 Odontobutis interrupta, 남방동사리 Odontobutis obscura I
Gobiidae 망둑어과
  민물검정망둑 Tridentiger brevispinis, 문절망둑 Acanthogobius flavimanus
  짱뚱어 Boleophthalmus pectinirostris, 말뚝망둥어 Periophthalmus modestus
Scombridae 고등어과
  고등어 Scomber japonicus
Channidae 가물치과
  가물치 Channa argus
Pleuronectiformes 가자미목
Paralichthyidae 넙치과
  넙치 Paralichthys olivaceus
Tetraodontiformes 복어목
Tetraodontidae 참복과
  복섬 Takifugu niphobles
`;
