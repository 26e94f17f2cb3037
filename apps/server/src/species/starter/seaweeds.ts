// Model-compiled. outline.ts describes the notation.
export const seaweeds = `
Plantae 식물계
Chlorophyta 녹조식물문
Ulvophyceae 갈파래강
Ulvales 갈파래목
Ulvaceae 갈파래과
  구멍갈파래 Ulva australis, 잎파래 Ulva linza, 가시파래 Ulva prolifera
Bryopsidales 깃털말목
Codiaceae 청각과
  청각 Codium fragile
Cladophorales 대마디말목
Siphonocladaceae 그물공말과
  그물공말 Dictyosphaeria cavernosa II
Rhodophyta 홍조식물문
Bangiophyceae 김파래강
Bangiales 김파래목
Bangiaceae 김파래과
  방사무늬김 Pyropia yezoensis
Florideophyceae 진정홍조강
Gelidiales 우뭇가사리목
Gelidiaceae 우뭇가사리과
  우뭇가사리 Gelidium elegans
Corallinales 산호말목
Corallinaceae 산호말과
  작은구슬산호말 Corallina pilulifera
Gigartinales 돌가사리목
Gigartinaceae 돌가사리과
  진두발 Chondrus ocellatus
Endocladiaceae 풀가사리과
  불등풀가사리 Gloiopeltis furcata
Chromista 유색생물계
Ochrophyta 대롱편모조식물문
Phaeophyceae 갈조강
Laminariales 다시마목
Alariaceae 미역과
  미역 Undaria pinnatifida
Laminariaceae 다시마과
  다시마 Saccharina japonica
Lessoniaceae 감태과
  감태 Ecklonia cava
Fucales 모자반목
Sargassaceae 모자반과
  톳 Sargassum fusiforme, 지충이 Sargassum thunbergii, 괭생이모자반 Sargassum horneri
  삼나무말 Coccophora langsdorfii II
Ishigeales 패목
Ishigeaceae 패과
  패 Ishige okamurae
`;
