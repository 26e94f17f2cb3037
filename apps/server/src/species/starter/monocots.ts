// Model-compiled. outline.ts describes the notation.
export const monocots = `
Plantae 식물계
Tracheophyta 관속식물문
Liliopsida 백합강
Alismatales 택사목
Araceae 천남성과
  둥근잎천남성 Arisaema amurense, 반하 Pinellia ternata, 개구리밥 Spirodela polyrhiza
Alismataceae 택사과
  벗풀 Sagittaria trifolia
Potamogetonaceae 가래과
  말즘 Potamogeton crispus
Dioscoreales 마목
Nartheciaceae 쥐꼬리풀과
  칠보치마 Metanarthecium luteo-viride II
Dioscoreaceae 마과
  마 Dioscorea polystachya
Liliales 백합목
Liliaceae 백합과
  참나리 Lilium lancifolium, 털중나리 Lilium amabile, 하늘말나리 Lilium tsingtauense
  날개하늘나리 Lilium dauricum II, 얼레지 Erythronium japonicum, 산자고 Tulipa edulis
Melanthiaceae 여로과
  박새 Veratrum oxysepalum, 처녀치마 Heloniopsis koreana, 큰연영초 Trillium tschonoskii
  나도여로 Zigadenus sibiricus II
Colchicaceae 콜키쿰과
  애기나리 Disporum smilacinum
Smilacaceae 청미래덩굴과
  청미래덩굴 Smilax china, 청가시덩굴 Smilax sieboldii
Asparagales 비짜루목
Asparagaceae 비짜루과
  맥문동 Liriope platyphylla, 둥굴레 Polygonatum odoratum var. pluriflorum, 은방울꽃 Convallaria keiskei
  무릇 Barnardia japonica, 비비추 Hosta longipes
Asphodelaceae 아스포델루스과
  원추리 Hemerocallis fulva
Amaryllidaceae 수선화과
  산부추 Allium thunbergii, 석산 Lycoris radiata, 진노랑상사화 Lycoris chinensis var. sinuolata II
Iridaceae 붓꽃과
  붓꽃 Iris sanguinea, 각시붓꽃 Iris rossii, 노랑꽃창포 Iris pseudacorus, 노랑붓꽃 Iris koreana II
  대청부채 Iris dichotoma II, 솔붓꽃 Iris ruthenica, 제비붓꽃 Iris laevigata II
Orchidaceae 난초과
  보춘화 Cymbidium goeringii, 타래난초 Spiranthes sinensis, 은대난초 Cephalanthera longibracteata
  광릉요강꽃 Cypripedium japonicum I, 털복주머니란 Cypripedium guttatum I, 복주머니란 Cypripedium macranthos II
  금자란 Gastrochilus fuscopunctatus I, 탐라란 Gastrochilus japonicus I, 나도풍란 Phalaenopsis japonica I
  비자란 Thrixspermum japonicum I, 죽백란 Cymbidium lancifolium I, 한란 Cymbidium kanran I M
  대흥란 Cymbidium macrorhizon II, 풍란 Neofinetia falcata I, 구름병아리난초 Hemipilia cucullata II
  손바닥난초 Gymnadenia conopsea II, 두잎약난초 Cremastra unguiculata II, 방울난초 Habenaria flagellifera II
  해오라비난초 Habenaria radiata II, 백운란 Odontochilus nakaianus II, 석곡 Dendrobium moniliforme II
  신안새우난초 Calanthe aristulifera II, 으름난초 Cyrtosia septentrionalis II
  지네발란 Pelatantheria scolopendrifolia II, 차걸이란 Oberonia japonica II
  콩짜개란 Bulbophyllum drymoglossum II, 혹난초 Bulbophyllum inconspicuum II
  한라옥잠난초 Liparis auriculata II
Commelinales 닭의장풀목
Commelinaceae 닭의장풀과
  닭의장풀 Commelina communis
Pontederiaceae 물옥잠과
  물옥잠 Monochoria korsakowii
Poales 벼목
Typhaceae 부들과
  부들 Typha orientalis, 애기부들 Typha angustifolia
Juncaceae 골풀과
  골풀 Juncus decipiens, 꿩의밥 Luzula capitata
Cyperaceae 사초과
  대사초 Carex siderosticta, 통보리사초 Carex kobomugi, 금방동사니 Cyperus microiria
Poaceae 벼과
  갈대 Phragmites australis, 달뿌리풀 Phragmites japonica, 억새 Miscanthus sinensis
  물억새 Miscanthus sacchariflorus, 강아지풀 Setaria viridis, 수크령 Pennisetum alopecuroides
  바랭이 Digitaria ciliaris, 왕바랭이 Eleusine indica, 돌피 Echinochloa crus-galli, 잔디 Zoysia japonica
  띠 Imperata cylindrica, 뚝새풀 Alopecurus aequalis, 새포아풀 Poa annua, 오리새 Dactylis glomerata
  주름조개풀 Oplismenus undulatifolius, 조릿대 Sasa borealis, 줄 Zizania latifolia
`;
