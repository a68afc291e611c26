import { useEffect, useState, type ReactElement } from "react";

import { useStoreRefresh } from "@/lib/store/use-store-upkeep";

import Upkeep from "./Upkeep";

const AFTER_FIRST_PAINT = 150;

/** The store refreshes at once. All other work waits until the screen is drawn. */
export default function AccountWork(): ReactElement | null {
  const [hasPainted, setHasPainted] = useState(false);
  useStoreRefresh();
  useEffect(() => {
    const timer = setTimeout(() => setHasPainted(true), AFTER_FIRST_PAINT);
    return () => clearTimeout(timer);
  }, []);
  return hasPainted ? <Upkeep /> : null;
}
