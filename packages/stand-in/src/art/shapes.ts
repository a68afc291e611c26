// Silhouettes on a 240 by 96 sheet, muzzle to the right.
const RIFLE =
  "M4 36h10l40 3 6-7h12v-5h22v5h62l4 3h34v-7h5l3 7h32v6h-34v6h-46l-4 6h-18q2 18 14 30l-15 8q-16-16-18-38h-8l-3 9H88l-8 20-15-4 8-24-19-3-38 14H6z";
const CARBINE =
  "M6 34h42l6 3 4-6h10v-6h60v6h46v4h60v12h-60v4h-34l-3 5h-6l5 30-17 3-6-33h-9l-3 8H88l-7 19-14-4 7-24-20-4-8 3-30 10H6z";
const SNIPER =
  "M2 46h44l8-3h20v-6h-8V25h16l4 3h32l6-5h16v15h-18v5h112v-2h5v10h-5v-2h-72v7h-40v16h-20V58H88L78 78l-13-4 6-17H52L24 62l-4 8H2z";
const PISTOL =
  "M66 26h4v-4h7v4h96v-4h5v4h4v20h-10v7h-38l-4 15h-22l-8 22H72l10-38-16-6zm46 27-2 9h16l2-9z";
const SMG =
  "M26 34h34v-4h14v-6h52v6h44v6h42v11h-42v7h-24l4 34h-16l-4-34h-14l-2 9H96l-6 20-15-3 6-28H60v-9H36v16H26z";
const SHOTGUN =
  "M6 44l52-8 8-5h62v3h104v8h-12v8h-20v8h-58v-6h-34l-3 10H88l-8 18-14-4 7-22-14-2-45 18H8z";
const HEAVY =
  "M4 34h46l6-6h30v-9h42v9h40v6h66v10h-40l12 34h-6l-14-32h-20v8h-18v32h-42V56H94l-9 24-15-4 7-22H52L16 66H4z";
const BLADE =
  "M22 44h62v-12h8v8h92q26 0 42-10-10 30-50 30H92v8h-8V58H34l-12 4z";

export const WEAPON_PATHS: Record<string, string> = {
  Vandal: RIFLE,
  Phantom: CARBINE,
  Guardian: CARBINE,
  Bulldog: RIFLE,
  Operator: SNIPER,
  Marshal: SNIPER,
  Outlaw: SNIPER,
  Spectre: SMG,
  Stinger: SMG,
  Judge: SHOTGUN,
  Bucky: SHOTGUN,
  Odin: HEAVY,
  Ares: HEAVY,
  Melee: BLADE,
};

export const SIDEARM_PATH = PISTOL;

/** Everything else, on a 96 by 96 sheet. */
export const EMBLEM_PATHS: Record<string, string> = {
  card: "M26 4h44v88H26zm22 18L34 48l14 26 14-26z",
  buddy:
    "M45 4h6v26l21 12v32L48 90 24 74V42l21-12zm3 44a10 10 0 100 20 10 10 0 000-20z",
  spray:
    "M48 6l10 24 26-10-12 24 20 16-26 4 2 26-20-18-20 18 2-26-26-4 20-16-12-24 26 10z",
  agent: "M48 16a17 17 0 100 34 17 17 0 000-34zM14 96q0-40 34-40t34 40z",
  rank: "M48 6l38 42-38 42-38-42zm0 24L32 48l16 18 16-18z",
  swatch: "M0 0h96v96H0z",
  map: "M8 8h34v10h12V8h34v80H54V78H42v10H8zm12 14v18h16V22zm40 0v18h16V22zM20 54v18h16V54zm40 0v18h16V54z",
};
