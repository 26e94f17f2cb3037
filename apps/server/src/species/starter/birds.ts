// Model-compiled. outline.ts describes the notation.
export const birds = `
Animalia 동물계
Chordata 척삭동물문
Aves 조강
Galliformes 닭목
Phasianidae 꿩과
  꿩 Phasianus colchicus, 메추라기 Coturnix japonica, 들꿩 Tetrastes bonasia
Anseriformes 기러기목
Anatidae 오리과
  개리 Anser cygnoides II M, 큰기러기 Anser fabalis II, 쇠기러기 Anser albifrons
  흰이마기러기 Anser erythropus II, 흑기러기 Branta bernicla II M, 혹고니 Cygnus olor I M
  고니 Cygnus columbianus I M, 큰고니 Cygnus cygnus II M, 혹부리오리 Tadorna tadorna
  황오리 Tadorna ferruginea, 원앙 Aix galericulata M, 알락오리 Mareca strepera, 청머리오리 Mareca falcata
  홍머리오리 Mareca penelope, 청둥오리 Anas platyrhynchos, 흰뺨검둥오리 Anas zonorhyncha, 넓적부리 Spatula clypeata
  고방오리 Anas acuta, 가창오리 Sibirionetta formosa, 쇠오리 Anas crecca, 흰죽지 Aythya ferina
  붉은가슴흰죽지 Aythya baeri II, 댕기흰죽지 Aythya fuligula, 흰뺨오리 Bucephala clangula
  흰비오리 Mergellus albellus, 비오리 Mergus merganser, 바다비오리 Mergus serrator
  호사비오리 Mergus squamatus I M
Podicipediformes 논병아리목
Podicipedidae 논병아리과
  논병아리 Tachybaptus ruficollis, 뿔논병아리 Podiceps cristatus, 검은목논병아리 Podiceps nigricollis
Ciconiiformes 황새목
Ciconiidae 황새과
  먹황새 Ciconia nigra I M, 황새 Ciconia boyciana I M
Pelecaniformes 사다새목
Threskiornithidae 저어새과
  따오기 Nipponia nippon II M, 노랑부리저어새 Platalea leucorodia II M, 저어새 Platalea minor I M
Ardeidae 백로과
  덤불해오라기 Ixobrychus sinensis, 큰덤불해오라기 Ixobrychus eurhythmus II, 붉은해오라기 Gorsachius goisagi II
  해오라기 Nycticorax nycticorax, 검은댕기해오라기 Butorides striata, 흰날개해오라기 Ardeola bacchus
  황로 Bubulcus ibis, 왜가리 Ardea cinerea, 중대백로 Ardea alba, 중백로 Ardea intermedia
  쇠백로 Egretta garzetta, 흑로 Egretta sacra, 노랑부리백로 Egretta eulophotes I M
Suliformes 가다랭이잡이목
Phalacrocoracidae 가마우지과
  민물가마우지 Phalacrocorax carbo, 가마우지 Phalacrocorax capillatus
Falconiformes 매목
Falconidae 매과
  황조롱이 Falco tinnunculus M, 새호리기 Falco subbuteo II, 매 Falco peregrinus II M
Accipitriformes 수리목
Pandionidae 물수리과
  물수리 Pandion haliaetus II
Accipitridae 수리과
  벌매 Pernis ptilorhynchus II, 솔개 Milvus migrans II, 흰꼬리수리 Haliaeetus albicilla I M
  참수리 Haliaeetus pelagicus I M, 독수리 Aegypius monachus II M, 잿빛개구리매 Circus cyaneus II M
  알락개구리매 Circus melanoleucos II M, 붉은배새매 Accipiter soloensis II M, 조롱이 Accipiter gularis II
  새매 Accipiter nisus II M, 참매 Accipiter gentilis II M, 왕새매 Butastur indicus
  말똥가리 Buteo japonicus, 큰말똥가리 Buteo hemilasius II, 항라머리검독수리 Clanga clanga II
  흰죽지수리 Aquila heliaca II, 검독수리 Aquila chrysaetos I M
Otidiformes 느시목
Otididae 느시과
  느시 Otis tarda I M
Gruiformes 두루미목
Rallidae 뜸부기과
  뜸부기 Gallicrex cinerea II M, 쇠물닭 Gallinula chloropus, 물닭 Fulica atra
Gruidae 두루미과
  시베리아흰두루미 Leucogeranus leucogeranus II, 재두루미 Grus vipio II M, 검은목두루미 Grus grus II M
  흑두루미 Grus monacha II M, 두루미 Grus japonensis I M
Charadriiformes 도요목
Haematopodidae 검은머리물떼새과
  검은머리물떼새 Haematopus ostralegus II M
Recurvirostridae 장다리물떼새과
  장다리물떼새 Himantopus himantopus
Charadriidae 물떼새과
  댕기물떼새 Vanellus vanellus, 개꿩 Pluvialis squatarola, 흰목물떼새 Charadrius placidus II
  꼬마물떼새 Charadrius dubius, 흰물떼새 Charadrius alexandrinus, 왕눈물떼새 Charadrius mongolus
Scolopacidae 도요과
  꺅도요 Gallinago gallinago, 흑꼬리도요 Limosa limosa, 큰뒷부리도요 Limosa lapponica II
  중부리도요 Numenius phaeopus, 마도요 Numenius arquata, 알락꼬리마도요 Numenius madagascariensis II
  붉은발도요 Tringa totanus, 청다리도요 Tringa nebularia, 청다리도요사촌 Tringa guttifer I, 삑삑도요 Tringa ochropus
  알락도요 Tringa glareola, 노랑발도요 Tringa brevipes, 뒷부리도요 Xenus cinereus, 깝작도요 Actitis hypoleucos
  꼬까도요 Arenaria interpres, 붉은어깨도요 Calidris tenuirostris II, 세가락도요 Calidris alba
  좀도요 Calidris ruficollis, 민물도요 Calidris alpina, 넓적부리도요 Calidris pygmaea I
Laridae 갈매기과
  괭이갈매기 Larus crassirostris, 갈매기 Larus canus, 재갈매기 Larus vegae, 큰재갈매기 Larus schistisagus
  붉은부리갈매기 Chroicocephalus ridibundus, 검은머리갈매기 Saundersilarus saundersi II
  고대갈매기 Ichthyaetus relictus II, 쇠제비갈매기 Sternula albifrons II, 제비갈매기 Sterna hirundo
  뿔제비갈매기 Thalasseus bernsteini I
Alcidae 바다오리과
  뿔쇠오리 Synthliboramphus wumizusume II M
Columbiformes 비둘기목
Columbidae 비둘기과
  낭비둘기 Columba rupestris II, 흑비둘기 Columba janthina II M, 멧비둘기 Streptopelia orientalis
  집비둘기 Columba livia domestica
Cuculiformes 두견목
Cuculidae 두견과
  검은등뻐꾸기 Cuculus micropterus, 뻐꾸기 Cuculus canorus, 벙어리뻐꾸기 Cuculus optatus
  두견 Cuculus poliocephalus M
Strigiformes 올빼미목
Strigidae 올빼미과
  소쩍새 Otus sunia M, 수리부엉이 Bubo bubo II M, 올빼미 Strix aluco II M, 긴점박이올빼미 Strix uralensis II
  솔부엉이 Ninox scutulata M, 칡부엉이 Asio otus M, 쇠부엉이 Asio flammeus M
Coraciiformes 파랑새목
Coraciidae 파랑새과
  파랑새 Eurystomus orientalis
Alcedinidae 물총새과
  호반새 Halcyon coromanda, 청호반새 Halcyon pileata II, 물총새 Alcedo atthis
Bucerotiformes 코뿔새목
Upupidae 후투티과
  후투티 Upupa epops
Piciformes 딱다구리목
Picidae 딱다구리과
  쇠딱다구리 Dendrocopos kizuki, 큰오색딱다구리 Dendrocopos leucotos, 오색딱다구리 Dendrocopos major
  크낙새 Dryocopus javensis I M, 까막딱다구리 Dryocopus martius II M, 청딱다구리 Picus canus
Passeriformes 참새목
Pittidae 팔색조과
  팔색조 Pitta nympha II M
Laniidae 때까치과
  때까치 Lanius bucephalus, 노랑때까치 Lanius cristatus
Oriolidae 꾀꼬리과
  꾀꼬리 Oriolus chinensis
Monarchidae 긴꼬리딱새과
  긴꼬리딱새 Terpsiphone atrocaudata II
Corvidae 까마귀과
  어치 Garrulus glandarius, 물까치 Cyanopica cyanus, 까치 Pica serica, 떼까마귀 Corvus frugilegus
  까마귀 Corvus corone, 큰부리까마귀 Corvus macrorhynchos
Bombycillidae 여새과
  황여새 Bombycilla garrulus, 홍여새 Bombycilla japonica
Paridae 박새과
  박새 Parus cinereus, 진박새 Periparus ater, 곤줄박이 Sittiparus varius, 쇠박새 Poecile palustris
Hirundinidae 제비과
  제비 Hirundo rustica, 귀제비 Cecropis daurica
Aegithalidae 오목눈이과
  오목눈이 Aegithalos caudatus
Alaudidae 종다리과
  뿔종다리 Galerida cristata II, 종다리 Alauda arvensis
Pycnonotidae 직박구리과
  직박구리 Hypsipetes amaurotis
Cettiidae 휘파람새과
  숲새 Urosphena squameiceps, 섬휘파람새 Horornis diphone
Locustellidae 섬개개비과
  섬개개비 Locustella pleskei II
Acrocephalidae 개개비과
  개개비 Acrocephalus orientalis
Phylloscopidae 솔새과
  노랑눈썹솔새 Phylloscopus inornatus, 산솔새 Phylloscopus coronatus
Paradoxornithidae 붉은머리오목눈이과
  붉은머리오목눈이 Suthora webbiana
Zosteropidae 동박새과
  동박새 Zosterops japonicus
Regulidae 상모솔새과
  상모솔새 Regulus regulus
Troglodytidae 굴뚝새과
  굴뚝새 Troglodytes troglodytes
Sittidae 동고비과
  동고비 Sitta europaea
Sturnidae 찌르레기과
  찌르레기 Sturnus cineraceus
Turdidae 지빠귀과
  호랑지빠귀 Zoothera aurea, 되지빠귀 Turdus hortulorum, 흰배지빠귀 Turdus pallidus, 노랑지빠귀 Turdus naumanni
  개똥지빠귀 Turdus eunomus
Muscicapidae 솔딱새과
  유리딱새 Tarsiger cyanurus, 딱새 Phoenicurus auroreus, 검은딱새 Saxicola torquatus
  바다직박구리 Monticola solitarius, 쇠솔딱새 Muscicapa dauurica, 흰눈썹황금새 Ficedula zanthopygia
  큰유리새 Cyanoptila cyanomelana
Cinclidae 물까마귀과
  물까마귀 Cinclus pallasii
Passeridae 참새과
  참새 Passer montanus
Motacillidae 할미새과
  노랑할미새 Motacilla cinerea, 알락할미새 Motacilla alba, 검은등할미새 Motacilla grandis, 힝둥새 Anthus hodgsoni
  밭종다리 Anthus rubescens
Fringillidae 되새과
  되새 Fringilla montifringilla, 방울새 Chloris sinica, 검은머리방울새 Spinus spinus
  콩새 Coccothraustes coccothraustes, 밀화부리 Eophona migratoria
Emberizidae 멧새과
  멧새 Emberiza cioides, 쑥새 Emberiza rustica, 노랑턱멧새 Emberiza elegans, 검은머리촉새 Emberiza aureola II
  무당새 Emberiza sulphurata II, 촉새 Emberiza spodocephala, 쇠검은머리쑥새 Emberiza yessoensis II
`;
