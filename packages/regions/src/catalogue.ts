import type { Region } from "@deulpan/domain";
import { namesByCode } from "./names";

export function provinceCodeOf(code: string): string {
  return code.slice(0, 2);
}

/** Each 시도, followed by its 시군구. */
export const regions: readonly Region[] = Object.keys(namesByCode)
  .sort()
  .map((code) => ({
    code,
    parentCode: code === provinceCodeOf(code) ? null : provinceCodeOf(code),
    nameKo: namesByCode[code][0],
    nameEn: namesByCode[code][1],
  }));

const byCode = new Map(regions.map((region) => [region.code, region]));

export function regionByCode(code: string): Region | undefined {
  return byCode.get(code);
}
