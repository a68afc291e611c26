import { EMBLEM_PATHS, SIDEARM_PATH, WEAPON_PATHS } from "./shapes";

function colour(hue: number, saturation: number, lightness: number): string {
  const reach = saturation * Math.min(lightness, 1 - lightness);
  const channels = [0, 8, 4].map((offset) => {
    const turn = (offset + hue / 30) % 12;
    const value =
      lightness - reach * Math.max(-1, Math.min(turn - 3, 9 - turn, 1));
    return Math.round(value * 255)
      .toString(16)
      .padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

function drawing(
  shape: string,
  hue: number,
): { size: number[]; content: string } {
  const fill = (path: string | undefined, extra = ""): string =>
    `<path d="${path}" fill="url(#g)" fill-rule="evenodd" ${extra}/>`;
  if (shape === "banner") {
    const guns = [
      fill(
        WEAPON_PATHS.Phantom,
        'transform="translate(230 14) rotate(-8)" opacity=".45"',
      ),
      fill(WEAPON_PATHS.Vandal, 'transform="translate(200 84) rotate(-8)"'),
    ];
    const ground = `<path d="M0 0h480v180H0z" fill="${colour(hue, 0.3, 0.17)}"/>`;
    return { size: [480, 180], content: ground + guns.join("") };
  }
  const emblem = EMBLEM_PATHS[shape];
  if (emblem)
    return {
      size: [96, 96],
      content: fill(emblem, shape === "map" ? 'opacity=".3"' : ""),
    };
  return {
    size: [240, 96],
    content: fill(WEAPON_PATHS[shape] ?? SIDEARM_PATH),
  };
}

/** Draws the picture that an `artUrl` names, as a data address. */
export function drawArt(url: string): string {
  const [, shape = "spray", hueText = "0"] =
    /\/([^/]+)\/(\d+)\.svg$/.exec(url) ?? [];
  const hue = Number(hueText);
  const { size, content } = drawing(decodeURIComponent(shape), hue);
  const [width = 0, height = 0] = size;
  const gradient = `<linearGradient id="g" x2="1" y2=".4"><stop stop-color="${colour(hue, 0.5, 0.92)}"/><stop offset="1" stop-color="${colour(hue, 0.7, 0.58)}"/></linearGradient>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 4}" height="${height * 4}" viewBox="0 0 ${width} ${height}"><defs>${gradient}</defs>${content}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
