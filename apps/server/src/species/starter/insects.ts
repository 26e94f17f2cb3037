// Model-compiled. outline.ts describes the notation.
export const insects = `
Animalia 동물계
Arthropoda 절지동물문
Insecta 곤충강
Ephemeroptera 하루살이목
Ephemeridae 하루살이과
  동양하루살이 Ephemera orientalis
Odonata 잠자리목
Calopterygidae 물잠자리과
  물잠자리 Calopteryx japonica, 검은물잠자리 Atrocalopteryx atrata
Coenagrionidae 실잠자리과
  아시아실잠자리 Ischnura asiatica, 등검은실잠자리 Paracercion calamorum, 노란실잠자리 Ceriagrion melanurum
Platycnemididae 방울실잠자리과
  방울실잠자리 Platycnemis phyllopoda
Lestidae 청실잠자리과
  묵은실잠자리 Sympecma paedisca, 가는실잠자리 Indolestes peregrinus
Aeshnidae 왕잠자리과
  왕잠자리 Anax parthenope julius, 먹줄왕잠자리 Anax nigrofasciatus
Gomphidae 측범잠자리과
  쇠측범잠자리 Davidius lunatus, 어리장수잠자리 Sieboldius albardae
Cordulegastridae 장수잠자리과
  장수잠자리 Anotogaster sieboldii
Macromiidae 잔산잠자리과
  노란잔산잠자리 Macromia daimoji II
Libellulidae 잠자리과
  대모잠자리 Libellula angelina II, 한국꼬마잠자리 Nannophya koreana II, 밀잠자리 Orthetrum albistylum
  큰밀잠자리 Orthetrum melania, 배치레잠자리 Lyriothemis pachygastra, 고추잠자리 Crocothemis servilia mariannae
  고추좀잠자리 Sympetrum frequens, 깃동잠자리 Sympetrum infuscatum, 두점박이좀잠자리 Sympetrum eroticum
  날개띠좀잠자리 Sympetrum pedemontanum elatum, 된장잠자리 Pantala flavescens, 나비잠자리 Rhyothemis fuliginosa
  노란허리잠자리 Pseudothemis zonata
Mantodea 사마귀목
Mantidae 사마귀과
  사마귀 Tenodera angustipennis, 왕사마귀 Tenodera sinensis, 좀사마귀 Statilia maculata
  넓적배사마귀 Hierodula patellifera
Dermaptera 집게벌레목
Forficulidae 집게벌레과
  고마로브집게벌레 Timomenus komarowi
Orthoptera 메뚜기목
Tettigoniidae 여치과
  실베짱이 Phaneroptera falcata, 검은다리실베짱이 Phaneroptera nigroantennata
  갈색여치 Paratlanticus ussuriensis, 긴날개여치 Gampsocleis ussuriensis
Gryllidae 귀뚜라미과
  왕귀뚜라미 Teleogryllus emma, 긴꼬리 Oecanthus longicauda
Gryllotalpidae 땅강아지과
  땅강아지 Gryllotalpa orientalis
Pyrgomorphidae 섬서구메뚜기과
  섬서구메뚜기 Atractomorpha lata
Pamphagidae 주름메뚜기과
  뚱보주름메뚜기 Haplotropis brunneriana II
Acrididae 메뚜기과
  방아깨비 Acrida cinerea, 풀무치 Locusta migratoria migratoria, 팥중이 Oedaleus infernalis
  콩중이 Gastrimargus marmoratus, 등검은메뚜기 Shirakiacris shirakii, 각시메뚜기 Patanga japonica
  우리벼메뚜기 Oxya sinuosa
Phasmida 대벌레목
Phasmatidae 대벌레과
  대벌레 Ramulus mikado
Hemiptera 노린재목
Belostomatidae 물장군과
  물장군 Kirkaldyia deyrolli II, 물자라 Appasus japonicus
Nepidae 장구애비과
  장구애비 Laccotrephes japonensis, 게아재비 Ranatra chinensis
Gerridae 소금쟁이과
  소금쟁이 Aquarius paludum paludum
Reduviidae 침노린재과
  다리무늬침노린재 Sphedanolestes impressicollis
Alydidae 호리허리노린재과
  톱다리개미허리노린재 Riptortus pedestris
Coreidae 허리노린재과
  큰허리노린재 Molipteryx fuliginosa
Acanthosomatidae 뿔노린재과
  에사키뿔노린재 Sastragala esakii
Scutelleridae 광대노린재과
  광대노린재 Poecilocoris lewisi
Pentatomidae 노린재과
  썩덩나무노린재 Halyomorpha halys, 알락수염노린재 Dolycoris baccarum, 갈색날개노린재 Plautia stali
Cicadidae 매미과
  참매미 Hyalessa maculaticollis, 말매미 Cryptotympana atrata, 애매미 Meimuna opalifera
  털매미 Platypleura kaempferi, 유지매미 Graptopsaltria nigrofuscata, 늦털매미 Suisha coreana
Cicadellidae 매미충과
  끝검은말매미충 Bothrogonia ferruginea
Fulgoridae 꽃매미과
  꽃매미 Lycorma delicatula X
Flatidae 선녀벌레과
  미국선녀벌레 Metcalfa pruinosa X
Coleoptera 딱정벌레목
Carabidae 딱정벌레과
  길앞잡이 Cicindela chinensis, 아이누길앞잡이 Cicindela gemmata, 닻무늬길앞잡이 Abroscelis anchoralis I
  멋조롱박딱정벌레 Acoptolabrus mirabilissimus mirabilissimus II, 창언조롱박딱정벌레 Acoptolabrus changeonleei II
  윤조롱박딱정벌레 Acoptolabrus leechi yooni II, 폭탄먼지벌레 Pheropsophus jessoensis
Dytiscidae 물방개과
  물방개 Cybister chinensis II
Lucanidae 사슴벌레과
  넓적사슴벌레 Dorcus titanus castanicolor, 애사슴벌레 Dorcus rectus rectus
  톱사슴벌레 Prosopocoilus inclinatus inclinatus, 사슴벌레 Lucanus maculifemoratus dybowskyi
  두점박이사슴벌레 Prosopocoilus astacoides blanchardi II
Scarabaeidae 소똥구리과
  소똥구리 Gymnopleurus mopsus II, 애기뿔소똥구리 Copris tripartitus II
Melolonthidae 검정풍뎅이과
  수염풍뎅이 Polyphylla laticollis manchurica I
Dynastidae 장수풍뎅이과
  장수풍뎅이 Allomyrina dichotoma
Rutelidae 풍뎅이과
  풍뎅이 Mimela splendens, 등얼룩풍뎅이 Blitopertha orientalis
Cetoniidae 꽃무지과
  풀색꽃무지 Gametis jucunda, 호랑꽃무지 Lasiotrichius succinctus, 사슴풍뎅이 Dicronocephalus adamsi
  큰자색호랑꽃무지 Osmoderma caeleste II
Buprestidae 비단벌레과
  비단벌레 Chrysochroa coreana I M
Lampyridae 반딧불이과
  애반딧불이 Luciola lateralis, 늦반딧불이 Pyrocoelia rufa
Coccinellidae 무당벌레과
  무당벌레 Harmonia axyridis, 칠성무당벌레 Coccinella septempunctata, 꼬마남생이무당벌레 Propylea japonica
  남생이무당벌레 Aiolocaria hexaspilota
Cerambycidae 하늘소과
  장수하늘소 Callipogon relictus I M, 톱하늘소 Prionus insularis insularis, 알락하늘소 Anoplophora chinensis
  털두꺼비하늘소 Moechotypa diphysis, 남색초원하늘소 Agapanthia amurensis
Chrysomelidae 잎벌레과
  중국청람색잎벌레 Chrysochus chinensis, 버들잎벌레 Chrysomela vigintipunctata vigintipunctata
  좀남색잎벌레 Gastrophysa atrocyanea
Attelabidae 거위벌레과
  왕거위벌레 Paracycnotrachelus chinensis
Hymenoptera 벌목
Formicidae 개미과
  일본왕개미 Camponotus japonicus, 곰개미 Formica japonica, 가시개미 Polyrhachis lamellidens
Vespidae 말벌과
  장수말벌 Vespa mandarinia, 말벌 Vespa crabro, 등검은말벌 Vespa velutina X, 왕바다리 Polistes rothneyi
  뱀허물쌍살벌 Parapolybia varia
Apidae 꿀벌과
  양봉꿀벌 Apis mellifera, 재래꿀벌 Apis cerana, 호박벌 Bombus ignitus
  어리호박벌 Xylocopa appendiculata circumvolans, 참호박뒤영벌 Bombus koreanus II
Diptera 파리목
Culicidae 모기과
  흰줄숲모기 Aedes albopictus
Asilidae 파리매과
  파리매 Promachus yesonicus
Bombyliidae 재니등에과
  빌로오도재니등에 Bombylius major
Syrphidae 꽃등에과
  꽃등에 Eristalis tenax, 호리꽃등에 Episyrphus balteatus, 배짧은꽃등에 Eristalis cerealis
Lepidoptera 나비목
Papilionidae 호랑나비과
  호랑나비 Papilio xuthus, 산호랑나비 Papilio machaon, 제비나비 Papilio bianor, 산제비나비 Papilio maackii
  긴꼬리제비나비 Papilio macilentus, 청띠제비나비 Graphium sarpedon, 꼬리명주나비 Sericinus montela
  애호랑나비 Luehdorfia puziloi, 모시나비 Parnassius stubbendorfii, 붉은점모시나비 Parnassius bremeri I
Pieridae 흰나비과
  배추흰나비 Pieris rapae, 대만흰나비 Pieris canidia, 큰줄흰나비 Pieris melete, 갈고리흰나비 Anthocharis scolymus
  노랑나비 Colias erate, 남방노랑나비 Eurema mandarina, 상제나비 Aporia crataegi I
Lycaenidae 부전나비과
  남방부전나비 Zizeeria maha, 암먹부전나비 Cupido argiades, 푸른부전나비 Celastrina argiolus
  부전나비 Plebejus argyrognomon, 작은주홍부전나비 Lycaena phlaeas, 큰주홍부전나비 Lycaena dispar
  범부전나비 Rapala caerulea, 깊은산부전나비 Protantigius superans II, 쌍꼬리부전나비 Cigaritis takanonis II
  큰홍띠점박이푸른부전나비 Sinia divina I
Nymphalidae 네발나비과
  네발나비 Polygonia c-aureum, 뿔나비 Libythea lepita, 큰멋쟁이나비 Vanessa indica, 작은멋쟁이나비 Vanessa cardui
  청띠신선나비 Kaniska canace, 거꾸로여덟팔나비 Araschnia burejana, 애기세줄나비 Neptis sappho
  별박이세줄나비 Neptis pryeri, 제일줄나비 Limenitis helmanni, 암끝검은표범나비 Argyreus hyperbius
  흰줄표범나비 Argynnis laodice, 왕은점표범나비 Argynnis nerippe II, 은줄표범나비 Argynnis paphia
  여름어리표범나비 Mellicta ambigua II, 홍줄나비 Chalinga pratti II, 왕오색나비 Sasakia charonda
  황오색나비 Apatura metis, 홍점알락나비 Hestina assimilis, 왕나비 Parantica sita, 부처나비 Mycalesis gotama
  부처사촌나비 Mycalesis francisca, 굴뚝나비 Minois dryas, 산굴뚝나비 Hipparchia autonoe I M
Hesperiidae 팔랑나비과
  줄점팔랑나비 Parnara guttata, 왕자팔랑나비 Daimio tethys, 멧팔랑나비 Erynnis montana
  은줄팔랑나비 Leptalina unicolor II
Sphingidae 박각시과
  박각시 Agrius convolvuli, 작은검은꼬리박각시 Macroglossum bombylans, 벌꼬리박각시 Macroglossum pyrrhostictum
Saturniidae 산누에나방과
  옥색긴꼬리산누에나방 Actias gnoma mandsahurica, 참나무산누에나방 Antheraea yamamai
Erebidae 태극나방과
  매미나방 Lymantria dispar, 미국흰불나방 Hyphantria cunea, 불나방 Arctia caja II
Limacodidae 쐐기나방과
  노랑쐐기나방 Monema flavescens
`;
