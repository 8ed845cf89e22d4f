/** On the equator, where one degree of longitude is 60 nm. */
export function buildFix(minute, lon, lat = 0) {
  return { timestampMs: minute * 60_000, lat, lon, sog_kn: null, cog_deg: null };
}

/** Returns one fix a minute of a vessel that heads east at 10.8 kn. */
export function buildVoyage(fixCount) {
  return Array.from({ length: fixCount }, (_, minute) => buildFix(minute, 100 + minute * 0.003));
}
