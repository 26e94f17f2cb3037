// Model-compiled. outline.ts describes the notation.
export const dicots = `
Plantae 식물계
Tracheophyta 관속식물문
Magnoliopsida 목련강
Nymphaeales 수련목
Nymphaeaceae 수련과
  가시연 Euryale ferox II, 각시수련 Nymphaea tetragona var. minima II
Cabombaceae 어항마름과
  순채 Brasenia schreberi II
Chloranthales 홀아비꽃대목
Chloranthaceae 홀아비꽃대과
  홀아비꽃대 Chloranthus japonicus, 죽절초 Sarcandra glabra II
Piperales 후추목
Saururaceae 삼백초과
  삼백초 Saururus chinensis II
Aristolochiaceae 쥐방울덩굴과
  족도리풀 Asarum sieboldii, 쥐방울덩굴 Aristolochia contorta
Magnoliales 목련목
Magnoliaceae 목련과
  백목련 Magnolia heptapeta, 함박꽃나무 Magnolia sieboldii, 초령목 Michelia compressa II
Laurales 녹나무목
Lauraceae 녹나무과
  생강나무 Lindera obtusiloba, 비목나무 Lindera erythrocarpa, 후박나무 Machilus thunbergii
Ranunculales 미나리아재비목
Ranunculaceae 미나리아재비과
  노루귀 Hepatica asiatica, 복수초 Adonis amurensis, 할미꽃 Pulsatilla cernua, 꿩의바람꽃 Anemone raddeana
  너도바람꽃 Eranthis stellata, 변산바람꽃 Eranthis byunsanensis, 미나리아재비 Ranunculus japonicus
  개구리자리 Ranunculus sceleratus, 사위질빵 Clematis apiifolia, 투구꽃 Aconitum jaluense
  백부자 Aconitum coreanum II, 세뿔투구꽃 Aconitum austrokoreense II, 매화마름 Ranunculus kadzusensis II
  연잎꿩의다리 Thalictrum coreanum II
Lardizabalaceae 으름덩굴과
  으름덩굴 Akebia quinata
Menispermaceae 새모래덩굴과
  댕댕이덩굴 Cocculus trilobus
Papaveraceae 양귀비과
  애기똥풀 Chelidonium majus var. asiaticum, 피나물 Hylomecon vernalis, 현호색 Corydalis remota
  산괴불주머니 Corydalis speciosa, 금낭화 Dicentra spectabilis
Proteales 프로테아목
Nelumbonaceae 연과
  연 Nelumbo nucifera
Platanaceae 버즘나무과
  양버즘나무 Platanus occidentalis
Saxifragales 범의귀목
Paeoniaceae 작약과
  산작약 Paeonia obovata II
Crassulaceae 돌나물과
  돌나물 Sedum sarmentosum, 기린초 Sedum kamtschaticum
Saxifragaceae 범의귀과
  돌단풍 Mukdenia rossii, 노루오줌 Astilbe chinensis, 나도범의귀 Mitella nuda II, 개병풍 Astilboides tabularis
Vitales 포도목
Vitaceae 포도과
  담쟁이덩굴 Parthenocissus tricuspidata, 개머루 Ampelopsis brevipedunculata
Fabales 콩목
Fabaceae 콩과
  아까시나무 Robinia pseudoacacia, 칡 Pueraria lobata, 토끼풀 Trifolium repens, 붉은토끼풀 Trifolium pratense
  싸리 Lespedeza bicolor, 조록싸리 Lespedeza maximowiczii, 비수리 Lespedeza cuneata
  자귀나무 Albizia julibrissin, 족제비싸리 Amorpha fruticosa, 매듭풀 Kummerowia striata, 돌콩 Glycine soja
  갈퀴나물 Vicia amoena, 자운영 Astragalus sinicus, 등 Wisteria floribunda, 갯완두 Lathyrus japonicus
  만년콩 Euchresta japonica I
Rosales 장미목
Rosaceae 장미과
  찔레나무 Rosa multiflora, 해당화 Rosa rugosa, 산딸기 Rubus crataegifolius, 멍석딸기 Rubus parvifolius
  뱀딸기 Duchesnea indica, 양지꽃 Potentilla fragarioides, 국수나무 Stephanandra incisa
  조팝나무 Spiraea prunifolia var. simpliciflora, 팥배나무 Sorbus alnifolia, 마가목 Sorbus commixta
  왕벚나무 Prunus × yedoensis, 산벚나무 Prunus sargentii, 귀룽나무 Prunus padus, 매실나무 Prunus mume
  오이풀 Sanguisorba officinalis, 짚신나물 Agrimonia pilosa, 섬개야광나무 Cotoneaster wilsonii II
Rhamnaceae 갈매나무과
  갯대추 Paliurus ramosissimus
Elaeagnaceae 보리수나무과
  보리수나무 Elaeagnus umbellata
Ulmaceae 느릅나무과
  느티나무 Zelkova serrata
Cannabaceae 삼과
  팽나무 Celtis sinensis, 환삼덩굴 Humulus japonicus X
Moraceae 뽕나무과
  뽕나무 Morus alba
Fagales 참나무목
Fagaceae 참나무과
  신갈나무 Quercus mongolica, 상수리나무 Quercus acutissima, 굴참나무 Quercus variabilis
  졸참나무 Quercus serrata, 갈참나무 Quercus aliena, 떡갈나무 Quercus dentata, 개가시나무 Quercus gilva II
  밤나무 Castanea crenata
Betulaceae 자작나무과
  서어나무 Carpinus laxiflora, 개암나무 Corylus heterophylla, 오리나무 Alnus japonica
Cucurbitales 박목
Cucurbitaceae 박과
  가시박 Sicyos angulatus X
Celastrales 노박덩굴목
Celastraceae 노박덩굴과
  화살나무 Euonymus alatus, 사철나무 Euonymus japonicus, 노박덩굴 Celastrus orbiculatus
Oxalidales 괭이밥목
Oxalidaceae 괭이밥과
  괭이밥 Oxalis corniculata
Malpighiales 말피기목
Violaceae 제비꽃과
  제비꽃 Viola mandshurica, 남산제비꽃 Viola albida var. chaerophylloides, 노랑제비꽃 Viola orientalis
  고깔제비꽃 Viola rossii, 졸방제비꽃 Viola acuminata, 넓은잎제비꽃 Viola mirabilis II, 선제비꽃 Viola raddeana II
  왕제비꽃 Viola websteri II, 장백제비꽃 Viola biflora II
Salicaceae 버드나무과
  버드나무 Salix pierotii, 갯버들 Salix gracilistyla, 왕버들 Salix chaenomeloides
Euphorbiaceae 대극과
  깨풀 Acalypha australis, 예덕나무 Mallotus japonicus
Geraniales 쥐손이풀목
Geraniaceae 쥐손이풀과
  이질풀 Geranium thunbergii
Myrtales 도금양목
Onagraceae 바늘꽃과
  달맞이꽃 Oenothera biennis, 큰바늘꽃 Epilobium hirsutum II
Lythraceae 부처꽃과
  배롱나무 Lagerstroemia indica, 마름 Trapa japonica
Sapindales 무환자나무목
Sapindaceae 무환자나무과
  단풍나무 Acer palmatum, 당단풍나무 Acer pseudosieboldianum, 모감주나무 Koelreuteria paniculata
Anacardiaceae 옻나무과
  붉나무 Rhus javanica, 개옻나무 Toxicodendron trichocarpum
Simaroubaceae 소태나무과
  가중나무 Ailanthus altissima
Rutaceae 운향과
  산초나무 Zanthoxylum schinifolium
Malvales 아욱목
Malvaceae 아욱과
  무궁화 Hibiscus syriacus, 황근 Hibiscus hamabo
Thymelaeaceae 팥꽃나무과
  피뿌리풀 Stellera chamaejasme II
Brassicales 십자화목
Brassicaceae 십자화과
  냉이 Capsella bursa-pastoris, 꽃다지 Draba nemorosa, 황새냉이 Cardamine flexuosa
  미나리냉이 Cardamine leucantha, 유채 Brassica napus
Caryophyllales 석죽목
Polygonaceae 마디풀과
  호장근 Fallopia japonica, 물여뀌 Persicaria amphibia, 고마리 Persicaria thunbergii
  개여뀌 Persicaria longiseta, 여뀌 Persicaria hydropiper, 며느리배꼽 Persicaria perfoliata
  소리쟁이 Rumex crispus, 애기수영 Rumex acetosella X
Droseraceae 끈끈이귀개과
  끈끈이주걱 Drosera rotundifolia, 끈끈이귀개 Drosera peltata var. nipponica II
Caryophyllaceae 석죽과
  별꽃 Stellaria media, 쇠별꽃 Stellaria aquatica, 개별꽃 Pseudostellaria heterophylla
  패랭이꽃 Dianthus chinensis, 동자꽃 Lychnis cognata, 가는동자꽃 Lychnis kiusiana II
  제비동자꽃 Lychnis wilfordii II, 분홍장구채 Silene capitata II, 한라장구채 Silene fasciculata II
Amaranthaceae 비름과
  명아주 Chenopodium album, 칠면초 Suaeda japonica, 퉁퉁마디 Salicornia europaea
Phytolaccaceae 자리공과
  미국자리공 Phytolacca americana
Portulacaceae 쇠비름과
  쇠비름 Portulaca oleracea
Cornales 층층나무목
Cornaceae 층층나무과
  산수유 Cornus officinalis, 산딸나무 Cornus kousa, 층층나무 Cornus controversa
Hydrangeaceae 수국과
  나도승마 Kirengeshoma koreana II
Ericales 진달래목
Balsaminaceae 봉선화과
  물봉선 Impatiens textorii
Theaceae 차나무과
  동백나무 Camellia japonica
Styracaceae 때죽나무과
  때죽나무 Styrax japonicus, 쪽동백나무 Styrax obassia
Actinidiaceae 다래나무과
  다래 Actinidia arguta
Diapensiaceae 암매과
  암매 Diapensia lapponica var. obovata I
Primulaceae 앵초과
  갯봄맞이꽃 Glaux maritima var. obtusifolia II, 봄맞이꽃 Androsace umbellata
  큰까치수염 Lysimachia clethroides, 앵초 Primula sieboldii, 기생꽃 Trientalis europaea subsp. arctica II
Ericaceae 진달래과
  진달래 Rhododendron mucronulatum, 철쭉 Rhododendron schlippenbachii, 노루발 Pyrola japonica
  노랑만병초 Rhododendron aureum II, 홍월귤 Arctous rubra II
Gentianales 용담목
Rubiaceae 꼭두서니과
  계요등 Paederia foetida, 무주나무 Lasianthus japonicus II
Gentianaceae 용담과
  용담 Gentiana scabra, 큰구슬붕이 Gentiana zollingeri, 대성쓴풀 Anagallidium dichotomum II
  참닻꽃 Halenia coreana II
Apocynaceae 협죽도과
  박주가리 Metaplexis japonica, 정향풀 Amsonia elliptica II
Boraginales 지치목
Boraginaceae 지치과
  꽃마리 Trigonotis peduncularis
Solanales 가지목
Convolvulaceae 메꽃과
  메꽃 Calystegia pubescens, 갯메꽃 Calystegia soldanella, 둥근잎유홍초 Ipomoea rubriflora
Solanaceae 가지과
  까마중 Solanum nigrum, 도깨비가지 Solanum carolinense X
Lamiales 꿀풀목
Oleaceae 물푸레나무과
  개나리 Forsythia koreana, 쥐똥나무 Ligustrum obtusifolium, 물푸레나무 Fraxinus rhynchophylla
  이팝나무 Chionanthus retusus, 미선나무 Abeliophyllum distichum
Plantaginaceae 질경이과
  질경이 Plantago asiatica, 큰개불알풀 Veronica persica, 선개불알풀 Veronica arvensis
Scrophulariaceae 현삼과
  부들레야 Buddleja davidii, 섬현삼 Scrophularia takesimensis II
Orobanchaceae 열당과
  백양더부살이 Orobanche filicicola II, 애기송이풀 Pedicularis ishidoyana II
  한라송이풀 Pedicularis hallaisanensis II
Lentibulariaceae 통발과
  자주땅귀개 Utricularia uliginosa II
Lamiaceae 꿀풀과
  광대나물 Lamium amplexicaule, 익모초 Leonurus japonicus, 배초향 Agastache rugosa
  꽃향유 Elsholtzia splendens, 벌깨덩굴 Meehania urticifolia, 누리장나무 Clerodendrum trichotomum
  작살나무 Callicarpa japonica, 순비기나무 Vitex rotundifolia, 전주물꼬리풀 Dysophylla yatabeana II
Asterales 국화목
Campanulaceae 초롱꽃과
  도라지 Platycodon grandiflorum, 초롱꽃 Campanula punctata, 더덕 Codonopsis lanceolata
  선모시대 Adenophora erecta II
Menyanthaceae 조름나물과
  노랑어리연 Nymphoides peltata, 조름나물 Menyanthes trifoliata II
Asteraceae 국화과
  서양민들레 Taraxacum officinale, 민들레 Taraxacum platycarpum, 개망초 Erigeron annuus
  망초 Conyza canadensis, 쑥 Artemisia indica, 산국 Dendranthema boreale, 참취 Aster scaber
  벌개미취 Aster koraiensis, 해국 Aster spathulifolius, 미국쑥부쟁이 Aster pilosus X
  단양쑥부쟁이 Aster danyangensis II, 지칭개 Hemistepta lyrata, 뽀리뱅이 Youngia japonica subsp. elstonii
  고들빼기 Crepidiastrum sonchifolium, 씀바귀 Ixeridium dentatum, 왕고들빼기 Lactuca indica
  큰금계국 Coreopsis lanceolata, 코스모스 Cosmos bipinnatus, 미국가막사리 Bidens frondosa
  돼지풀 Ambrosia artemisiifolia X, 단풍잎돼지풀 Ambrosia trifida X, 서양등골나물 Ageratina altissima X
  머위 Petasites japonicus, 털머위 Farfugium japonicum, 우산나물 Syneilesis palmata
  한라솜다리 Leontopodium coreanum var. hallaisanense I
Dipsacales 산토끼꽃목
Caprifoliaceae 인동과
  인동 Lonicera japonica, 병꽃나무 Weigela subsessilis, 마타리 Patrinia scabiosifolia
Adoxaceae 연복초과
  덜꿩나무 Viburnum erosum, 산분꽃나무 Viburnum burejaeticum II
Apiales 미나리목
Araliaceae 두릅나무과
  두릅나무 Aralia elata, 음나무 Kalopanax septemlobus, 송악 Hedera rhombea
  가시오갈피나무 Eleutherococcus senticosus II
Apiaceae 미나리과
  미나리 Oenanthe javanica, 사상자 Torilis japonica, 독미나리 Cicuta virosa II
  서울개발나물 Pterygopleurum neurophyllum II, 섬시호 Bupleurum latissimum II
`;
