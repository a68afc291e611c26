import { GlancePublisher } from "@companion/sync/glance/publisher";
import type { Sync } from "@companion/sync/sync";
import { openRealSync } from "@/lib/runtime/runtime";

import { openSurfaces } from "./surfaces";

const publishers = new WeakMap<Sync, GlancePublisher>();

/**
 * Publishes the player's own data now, and after each change from here on. It
 * does nothing when handed the demo's `Sync`, and never rejects.
 */
export async function publishGlance(sync?: Sync): Promise<void> {
  try {
    const real = await openRealSync();
    if (sync && sync !== real) return;
    const publisher =
      publishers.get(real) ?? new GlancePublisher(real, openSurfaces());
    publishers.set(real, publisher);
    await publisher.publish();
  } catch {
    // The widgets keep their last payload, and the next open tries again.
  }
}
