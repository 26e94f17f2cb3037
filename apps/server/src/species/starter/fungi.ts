// Model-compiled. outline.ts describes the notation.
export const fungi = `
Fungi 균계
Basidiomycota 담자균문
Agaricomycetes 주름버섯강
Agaricales 주름버섯목
Agaricaceae 주름버섯과
  주름버섯 Agaricus campestris, 큰갓버섯 Macrolepiota procera, 먹물버섯 Coprinus comatus
  말불버섯 Lycoperdon perlatum
Amanitaceae 광대버섯과
  독우산광대버섯 Amanita virosa, 마귀광대버섯 Amanita pantherina, 달걀버섯 Amanita hemibapha
  흰가시광대버섯 Amanita virgineoides
Pleurotaceae 느타리과
  느타리 Pleurotus ostreatus
Omphalotaceae 화경버섯과
  표고 Lentinula edodes, 화경솔밭버섯 Omphalotus guepiniiformis II
Physalacriaceae 뽕나무버섯과
  뽕나무버섯 Armillaria mellea, 팽나무버섯 Flammulina velutipes
Tricholomataceae 송이과
  송이 Tricholoma matsutake
Marasmiaceae 낙엽버섯과
  애기낙엽버섯 Marasmius siccus
Schizophyllaceae 치마버섯과
  치마버섯 Schizophyllum commune
Strophariaceae 포도버섯과
  노란다발 Hypholoma fasciculare
Psathyrellaceae 눈물버섯과
  갈색먹물버섯 Coprinellus micaceus
Boletales 그물버섯목
Suillaceae 비단그물버섯과
  비단그물버섯 Suillus luteus
Diplocystidiaceae 먼지버섯과
  먼지버섯 Astraeus hygrometricus
Russulales 무당버섯목
Russulaceae 무당버섯과
  기와버섯 Russula virescens
Hericiaceae 노루궁뎅이과
  노루궁뎅이 Hericium erinaceus
Polyporales 구멍장이버섯목
Polyporaceae 구멍장이버섯과
  구름송편버섯 Trametes versicolor, 간버섯 Pycnoporus coccineus
Ganodermataceae 불로초과
  불로초 Ganoderma lucidum, 잔나비불로초 Ganoderma applanatum
Cantharellales 꾀꼬리버섯목
Cantharellaceae 꾀꼬리버섯과
  꾀꼬리버섯 Cantharellus cibarius
Phallales 말뚝버섯목
Phallaceae 말뚝버섯과
  노랑망태버섯 Phallus luteus, 말뚝버섯 Phallus impudicus, 세발버섯 Pseudocolus schellenbergiae
Auriculariales 목이목
Auriculariaceae 목이과
  목이 Auricularia auricula-judae
Ascomycota 자낭균문
Pezizomycetes 주발버섯강
Pezizales 주발버섯목
Morchellaceae 곰보버섯과
  곰보버섯 Morchella esculenta
Sordariomycetes 동충하초강
Hypocreales 동충하초목
Cordycipitaceae 동충하초과
  동충하초 Cordyceps militaris
`;
