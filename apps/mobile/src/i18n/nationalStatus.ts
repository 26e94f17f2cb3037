/** The national list words its designations in Korean only. */
const inEnglish: Record<string, string> = {
  "멸종위기 야생생물 I급": "Endangered wildlife, class I",
  "멸종위기 야생생물 II급": "Endangered wildlife, class II",
  천연기념물: "Natural monument",
  "생태계교란 생물": "Invasive species",
};

/** Each designation in a species' status. One with no known translation stays in Korean. */
export function designationsOf(status: string, language: string): string[] {
  const designations = status.split(", ");
  return language === "ko"
    ? designations
    : designations.map((korean) => inEnglish[korean] ?? korean);
}
