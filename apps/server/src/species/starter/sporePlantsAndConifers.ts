// Model-compiled. outline.ts describes the notation.
export const sporePlantsAndConifers = `
Plantae 식물계
Marchantiophyta 우산이끼문
Marchantiopsida 우산이끼강
Marchantiales 우산이끼목
Marchantiaceae 우산이끼과
  우산이끼 Marchantia polymorpha
Bryophyta 선류식물문
Polytrichopsida 솔이끼강
Polytrichales 솔이끼목
Polytrichaceae 솔이끼과
  솔이끼 Polytrichum commune
Tracheophyta 관속식물문
Lycopodiopsida 석송강
Lycopodiales 석송목
Lycopodiaceae 석송과
  물석송 Lycopodiella cernua II
Selaginellales 부처손목
Selaginellaceae 부처손과
  바위손 Selaginella tamariscina
Isoetales 물부추목
Isoetaceae 물부추과
  참물부추 Isoetes coreana II
Polypodiopsida 고사리강
Equisetales 속새목
Equisetaceae 속새과
  쇠뜨기 Equisetum arvense, 속새 Equisetum hyemale
Psilotales 솔잎난목
Psilotaceae 솔잎난과
  솔잎난 Psilotum nudum II
Ophioglossales 고사리삼목
Ophioglossaceae 고사리삼과
  제주고사리삼 Mankyua chejuensis I
Osmundales 고비목
Osmundaceae 고비과
  고비 Osmunda japonica
Polypodiales 고사리목
Dennstaedtiaceae 잔고사리과
  고사리 Pteridium aquilinum var. latiusculum
Pteridaceae 봉의꼬리과
  물고사리 Ceratopteris thalictroides II
Aspleniaceae 꼬리고사리과
  파초일엽 Asplenium antiquum II, 눈썹고사리 Asplenium wrightii II
Blechnaceae 새깃아재비과
  새깃아재비 Woodwardia japonica II
Thelypteridaceae 처녀고사리과
  검은별고사리 Cyclosorus interruptus II
Dryopteridaceae 관중과
  관중 Dryopteris crassirhizoma, 십자고사리 Polystichum tripteron, 도깨비쇠고비 Cyrtomium falcatum
Polypodiaceae 고란초과
  콩짜개덩굴 Lemmaphyllum microphyllum
Ginkgoopsida 은행나무강
Ginkgoales 은행나무목
Ginkgoaceae 은행나무과
  은행나무 Ginkgo biloba
Pinopsida 소나무강
Pinales 소나무목
Pinaceae 소나무과
  소나무 Pinus densiflora, 곰솔 Pinus thunbergii, 잣나무 Pinus koraiensis, 리기다소나무 Pinus rigida
  전나무 Abies holophylla, 구상나무 Abies koreana, 일본잎갈나무 Larix kaempferi
Cupressaceae 측백나무과
  향나무 Juniperus chinensis, 노간주나무 Juniperus rigida, 편백 Chamaecyparis obtusa
  메타세쿼이아 Metasequoia glyptostroboides
Taxaceae 주목과
  주목 Taxus cuspidata
`;
