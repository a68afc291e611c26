export interface LegalSection {
  title: string;
  paragraphs: string[];
}

/** The legal and privacy notice. The app and the relay's page both show it. */
export const LEGAL_SECTIONS: LegalSection[] = [
  {
    title: "Unofficial",
    paragraphs: [
      "This app is not made, endorsed or supported by Riot Games. VALORANT, Riot Games and the game's names and art belong to Riot Games, Inc.",
      "It reads your store, matches and missions from endpoints that Riot keeps private. Riot's developer policy lists store tracking among the uses that it does not approve, and the endpoints can change or close without notice. You use the app at your own risk, with no warranty.",
    ],
  },
  {
    title: "Read-only",
    paragraphs: [
      "The app cannot buy anything or change your account. Purchases are possible only inside the game. It shows nothing from a live match and does not reveal hidden names.",
    ],
  },
  {
    title: "Your sign-in",
    paragraphs: [
      "You sign in on Riot's own page, so the app never sees or stores your password.",
      "The tokens that Riot returns could be used to change your account. They stay in this phone's keychain, are left out of backups, and are sent to Riot alone.",
    ],
  },
  {
    title: "What stays on your phone",
    paragraphs: [
      "Your accounts, store history, matches, wishlist, streak and settings are kept on your phone. Removing an account deletes its tokens and its data.",
      "There are no ads, no analytics and no tracking.",
    ],
  },
  {
    title: "Who your phone contacts",
    paragraphs: [
      "Riot Games, for your sign-in and your game data.",
      "valorant-api.com, a public catalog, for the names, pictures and videos of items. It gets no token and no player id. Like any website, it sees your IP address.",
      "The relay, this app's own server, once you use Friends, vote or send feedback, and never before.",
    ],
  },
  {
    title: "What the relay keeps",
    paragraphs: [
      "A random identity for your install, the display name that you choose, your pairing code, who you are paired with, your votes, and your feedback with the app's version.",
      "If you share your store, it keeps the latest one only, with your streak. Only your paired friends can see it. Removing a friend ends that both ways, and removing the shared account withdraws its store.",
      "The relay never contacts Riot, and gets no game token or Riot id. It stores no IP address or user agent. To limit abuse, it keeps a keyed hash of your address for about an hour.",
    ],
  },
  {
    title: "Deleting your data",
    paragraphs: [
      "“Delete my relay data”, in Friends and in Feedback & Voting, erases your identity, name, pairs, shared store, votes and feedback at once. An identity that goes unused for 400 days is erased in the same way.",
    ],
  },
  {
    title: "Credits",
    paragraphs: [
      "The names, pictures and videos of items come from valorant-api.com, a community catalog that is not endorsed by Riot Games.",
      "The typeface is IBM Plex Sans, © IBM Corp., under the SIL Open Font License 1.1. The icons are Material Design Icons by Pictogrammers, under the Apache License 2.0.",
    ],
  },
];
