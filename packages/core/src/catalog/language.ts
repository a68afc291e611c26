/** The catalog's languages. Of two variants, the first is the default. */
export const LANGUAGES = {
  "en-US": "English",
  "ar-AE": "العربية",
  "de-DE": "Deutsch",
  "es-MX": "Español (Latinoamérica)",
  "es-ES": "Español (España)",
  "fr-FR": "Français",
  "id-ID": "Bahasa Indonesia",
  "it-IT": "Italiano",
  "ja-JP": "日本語",
  "ko-KR": "한국어",
  "pl-PL": "Polski",
  "pt-BR": "Português",
  "ru-RU": "Русский",
  "th-TH": "ไทย",
  "tr-TR": "Türkçe",
  "vi-VN": "Tiếng Việt",
  "zh-CN": "简体中文",
  "zh-TW": "繁體中文",
} as const;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** The catalog language nearest to a phone's locale, else English. */
export function languageFor(locale: string): Language {
  const [base = "", ...rest] = locale.toLowerCase().split(/[-_]/);
  if (base === "zh") {
    const isTraditional =
      !rest.includes("hans") && rest.some((t) => /^(hant|tw|hk|mo)$/.test(t));
    return isTraditional ? "zh-TW" : "zh-CN";
  }
  const variants = LANGUAGE_CODES.filter((code) => code.startsWith(`${base}-`));
  const exact = variants.find((code) =>
    rest.includes(code.slice(3).toLowerCase()),
  );
  return exact ?? variants[0] ?? "en-US";
}
