/** Well-known towns that GeoNames lists under a name other than the one English speakers use. */
export const ENGLISH_NAMES = new Map(
  Object.entries({
    "BE Antwerpen": "Antwerp",
    "BE Brugge": "Bruges",
    "BE Gent": "Ghent",
    "BE Ieper": "Ypres",
    "CA Québec": "Quebec City",
    "CH Genève": "Geneva",
    "CH Luzern": "Lucerne",
    "DE Köln": "Cologne",
    "DE Nürnberg": "Nuremberg",
    "DK Århus": "Aarhus",
    "ES Donostia / San Sebastián": "San Sebastián",
    "ES Sevilla": "Seville",
    "GR Irákleion": "Heraklion",
    "IT Padova": "Padua",
    "IT Siracusa": "Syracuse",
    "MA Fès": "Fez",
    "MN Ulan Bator": "Ulaanbaatar",
    "PA Panamá": "Panama City",
    "SE Göteborg": "Gothenburg",
  }),
);
