/** Letters that have no accent to take off, and marks that keyboards swap in. */
const PLAIN: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "–": "-",
  "—": "-",
};

const SWAPPED = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|[\u200b-\u200f]|\ufeff/g;

/** Text with case, accents and letter widths taken out. */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, "")
    .replace(SWAPPED, (letter) => PLAIN[letter] ?? letter);
}

export function wordsOf(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

/** What a name is searched in: itself, and itself with no punctuation. */
export function searchTextOf(name: string): string {
  const folded = fold(name);
  const bare = folded.replace(/['./:-]/g, "");
  return bare === folded ? folded : `${folded}\n${bare}`;
}
