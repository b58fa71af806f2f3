export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;
export const WORST_ACCURACY_M = 100;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Haversine distance in whole metres. */
export function distanceBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

export function pointNorthOf({ lat, lng }: Point, metres: number): Point {
  return { lat: lat + metres / radians(EARTH_RADIUS_M), lng };
}

/** Why a reading cannot stand as evidence of where someone is, if it cannot. */
export function readingFault(reading: {
  accuracyM: number;
  mocked?: boolean;
}): 'mocked' | 'weak' | null {
  if (reading.mocked) {
    return 'mocked';
  }
  return reading.accuracyM > WORST_ACCURACY_M ? 'weak' : null;
}

/** Reads coordinates as map apps copy them: "13.08, 80.27" or "13.08° N, 80.27° E". */
export function parsePoint(text: string): Point | null {
  const match = /^\(?(-?\d+(?:\.\d+)?)°? ?([NS])?[,;\s]+(-?\d+(?:\.\d+)?)°? ?([EW])?\)?$/.exec(
    text.trim().toUpperCase(),
  );
  if (!match) {
    return null;
  }
  const lat = Number(match[1]) * (match[2] === 'S' ? -1 : 1);
  const lng = Number(match[3]) * (match[4] === 'W' ? -1 : 1);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
