// For the server and the atlas. Phones lack Intl.DisplayNames, and get names from the API.

/** Where the standard English name is not the one that travellers use. */
const EVERYDAY_NAMES: Record<string, string> = {
  CD: "DR Congo",
  CG: "Republic of the Congo",
  HK: "Hong Kong",
  MM: "Myanmar",
  MO: "Macau",
  PS: "Palestine",
};

const OTHER_NAMES: Record<string, string[]> = {
  AE: ["UAE"],
  CD: ["Democratic Republic of the Congo", "Congo", "DRC"],
  CG: ["Congo"],
  CI: ["Ivory Coast"],
  CZ: ["Czech Republic"],
  GB: ["UK", "Great Britain", "Britain"],
  IR: ["Persia"],
  KR: ["Korea"],
  LK: ["Ceylon"],
  MK: ["Macedonia"],
  MM: ["Burma"],
  MO: ["Macao"],
  NL: ["Holland"],
  SZ: ["Swaziland"],
  TL: ["East Timor"],
  TR: ["Turkey"],
  US: ["USA", "United States of America", "America"],
};

const english = new Intl.DisplayNames("en", { type: "region" });
const shownNames = new Map(Object.entries(EVERYDAY_NAMES));
const knownNames = new Map<string, string[]>();

export function countryName(code: string): string {
  const name = shownNames.get(code) ?? english.of(code)?.replace("&", "and") ?? code;
  shownNames.set(code, name);
  return name;
}

function nativeName(code: string): string {
  const { language } = new Intl.Locale(`und-${code}`).maximize();
  return new Intl.DisplayNames([language, "en"], { type: "region" }).of(code) ?? code;
}

/** Every name that someone might type for a country. */
export function countryNames(code: string): string[] {
  const names = knownNames.get(code) ?? [
    ...new Set([countryName(code), nativeName(code), ...(OTHER_NAMES[code] ?? [])]),
  ];
  knownNames.set(code, names);
  return names;
}
