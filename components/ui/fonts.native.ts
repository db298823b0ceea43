/** On a phone the fonts are embedded at build time, by expo-font's config plugin. */
export function loadFonts(): void {}
