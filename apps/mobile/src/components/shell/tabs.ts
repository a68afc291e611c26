export const TABS = [
  {
    name: "index",
    href: "/",
    title: "Store",
    icon: "storefront",
    symbol: "storefront.fill",
  },
  {
    name: "matches",
    href: "/matches",
    title: "Matches",
    icon: "sword-cross",
    symbol: "scope",
  },
  {
    name: "stats",
    href: "/stats",
    title: "Stats",
    icon: "chart-bar",
    symbol: "chart.bar.fill",
  },
  {
    name: "wishlist",
    href: "/wishlist",
    title: "Wishlist",
    icon: "heart",
    symbol: "heart.fill",
  },
  {
    name: "more",
    href: "/more",
    title: "More",
    icon: "dots-horizontal",
    symbol: "ellipsis",
  },
] as const;
