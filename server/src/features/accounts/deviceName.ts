type Clues = [pattern: RegExp, name: string][];

// The first match counts, since each browser also names those that it descends from.
const APPS: Clues = [
  [/^okhttp/, 'Android app'],
  [/CFNetwork/, 'iOS app'],
];
const BROWSERS: Clues = [
  [/Edg(A|iOS)?\//, 'Edge'],
  [/SamsungBrowser/, 'Samsung Internet'],
  [/OPR\//, 'Opera'],
  [/Firefox|FxiOS/, 'Firefox'],
  [/Chrome|CriOS/, 'Chrome'],
  [/Safari/, 'Safari'],
];
const SYSTEMS: Clues = [
  [/iPhone/, 'iPhone'],
  [/iPad/, 'iPad'],
  [/Android/, 'Android'],
  [/Windows/, 'Windows'],
  [/CrOS/, 'Chromebook'],
  [/Macintosh/, 'Mac'],
  [/Linux/, 'Linux'],
];

/** Enough of a User-Agent for its owner to recognise the device: "Chrome on Android". */
export function describeDevice(userAgent: string): { name: string; isPhone: boolean } {
  const [app, browser, system] = [APPS, BROWSERS, SYSTEMS].map(
    clues => clues.find(([pattern]) => pattern.test(userAgent))?.[1],
  );
  return {
    name: app ?? ([browser, system].filter(Boolean).join(' on ') || 'Another program'),
    isPhone: Boolean(app) || userAgent.includes('Mobile'),
  };
}
