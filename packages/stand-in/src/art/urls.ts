const ART_ORIGIN = "https://art.stand-in.invalid";

export const PREVIEW_VIDEO_URL = `${ART_ORIGIN}/preview.mp4`;

/** The address of a picture that `drawArt` draws. A weapon's shape is its name. */
export function artUrl(shape: string, hue: number): string {
  return `${ART_ORIGIN}/${encodeURIComponent(shape)}/${hue}.svg`;
}
