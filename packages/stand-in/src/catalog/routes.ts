import { json, type Answer, type Route } from "../http";
import { replayList } from "../replay/catalog";
import type { StandIn } from "../stand-in";
import { LISTS } from "./lists";

export const CATALOG_HOST = "catalog.stand-in.invalid";
export const CATALOG_URL = `https://${CATALOG_HOST}/v1`;

const LANGUAGE =
  /^(ar-AE|de-DE|en-US|es-ES|es-MX|fr-FR|id-ID|it-IT|ja-JP|ko-KR|pl-PL|pt-BR|ru-RU|th-TH|tr-TR|vi-VN|zh-CN|zh-TW)$/;

interface WeaponList {
  skins: { levels: { uuid: string }[] }[];
}

const built = new WeakMap<StandIn, Map<string, Promise<unknown>>>();

async function listOf(
  standIn: StandIn,
  name: string,
  url: URL,
): Promise<unknown> {
  const language = url.searchParams.get("language") ?? "en-US";
  if (!LANGUAGE.test(language)) return undefined;
  const lists = built.get(standIn) ?? new Map<string, Promise<unknown>>();
  built.set(standIn, lists);
  const key = `${name}/${language}`;
  if (!lists.has(key)) {
    const { recordings } = standIn;
    const list = recordings
      ? replayList(recordings, name)
      : LISTS[name]?.(standIn, language);
    lists.set(key, Promise.resolve(list));
  }
  return lists.get(key);
}

function envelope(data: unknown): Answer {
  return data === undefined
    ? json({ status: 404, error: "the requested resource was not found" }, 404)
    : json({ status: 200, data });
}

export const catalogRoutes: Route[] = [
  [
    /^GET \/v1\/weapons\/skinlevels\/(.+)$/,
    async ({ standIn, url, params: [id] }) => {
      const weapons = ((await listOf(standIn, "weapons", url)) ??
        []) as WeaponList[];
      return envelope(
        weapons
          .flatMap((weapon) => weapon.skins)
          .flatMap((skin) => skin.levels)
          .find((level) => level.uuid === id),
      );
    },
  ],
  [
    /^GET \/v1\/(.+)$/,
    async ({ standIn, url, params: [name = ""] }) =>
      envelope(await listOf(standIn, name, url)),
  ],
];
