// Model-compiled. outline.ts describes the notation.
export const mammals = `
Animalia 동물계
Chordata 척삭동물문
Mammalia 포유강
Erinaceomorpha 고슴도치목
Erinaceidae 고슴도치과
  고슴도치 Erinaceus amurensis
Soricomorpha 첨서목
Talpidae 두더지과
  두더지 Mogera robusta
Soricidae 첨서과
  우수리땃쥐 Crocidura lasiura
Chiroptera 익수목
Rhinolophidae 관박쥐과
  관박쥐 Rhinolophus ferrumequinum
Vespertilionidae 애기박쥐과
  집박쥐 Pipistrellus abramus, 붉은박쥐 Myotis rufoniger I M, 작은관코박쥐 Murina ussuriensis I
  토끼박쥐 Plecotus ognevi II
Carnivora 식육목
Canidae 개과
  너구리 Nyctereutes procyonoides, 늑대 Canis lupus coreanus I, 여우 Vulpes vulpes peculiosa I
Ursidae 곰과
  반달가슴곰 Ursus thibetanus ussuricus I M
Mustelidae 족제비과
  족제비 Mustela sibirica, 무산쇠족제비 Mustela nivalis I, 담비 Martes flavigula II, 오소리 Meles leucurus
  수달 Lutra lutra I M
Felidae 고양이과
  삵 Prionailurus bengalensis II, 고양이 Felis catus, 스라소니 Lynx lynx I
  표범 Panthera pardus orientalis I, 호랑이 Panthera tigris altaica I
Otariidae 바다사자과
  물개 Callorhinus ursinus II, 큰바다사자 Eumetopias jubatus II
Phocidae 물범과
  물범 Phoca largha I M
Artiodactyla 우제목
Suidae 멧돼지과
  멧돼지 Sus scrofa
Moschidae 사향노루과
  사향노루 Moschus moschiferus I M
Cervidae 사슴과
  고라니 Hydropotes inermis, 노루 Capreolus pygargus, 대륙사슴 Cervus nippon hortulorum I
Bovidae 소과
  산양 Naemorhedus caudatus I M
Cetacea 고래목
Phocoenidae 쇠돌고래과
  상괭이 Neophocaena asiaeorientalis
Delphinidae 참돌고래과
  남방큰돌고래 Tursiops aduncus
Lagomorpha 토끼목
Leporidae 토끼과
  멧토끼 Lepus coreanus
Rodentia 설치목
Sciuridae 청설모과
  청설모 Sciurus vulgaris, 다람쥐 Eutamias sibiricus, 하늘다람쥐 Pteromys volans aluco II M
Muridae 쥐과
  등줄쥐 Apodemus agrarius, 멧밭쥐 Micromys minutus, 집쥐 Rattus norvegicus, 생쥐 Mus musculus
Myocastoridae 뉴트리아과
  뉴트리아 Myocastor coypus X
`;
