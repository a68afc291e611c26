import { failingAs } from "@companion/core/failure";

import type { Secrets } from "../ports";

/** A keychain value should stay under 2 KB, and tokens are ASCII. */
const PIECE_LENGTH = 1900;
const SLOTS = ["a", "b"] as const;

/**
 * Long values in the keychain. A value is split over one of two slots and a
 * pointer names the whole one, so a kill mid-write leaves the old value intact.
 */
export class Vault {
  constructor(private readonly secrets: Secrets) {}

  read(name: string): Promise<string | null> {
    return failingAs("keychain", async () => {
      const pointer = await this.secrets.get(name);
      if (!pointer) return null;
      const pieces = await Promise.all(
        Array.from({ length: Number(pointer.slice(1)) }, (_, index) =>
          this.secrets.get(`${name}.${pointer[0]}${index}`),
        ),
      );
      return pieces.includes(null) ? null : pieces.join("");
    });
  }

  write(name: string, value: string): Promise<void> {
    return failingAs("keychain", async () => {
      const pointer = await this.secrets.get(name);
      const [slot, oldSlot] = pointer?.[0] === "a" ? ["b", "a"] : SLOTS;
      const count = Math.ceil(value.length / PIECE_LENGTH);
      for (let index = 0; index < count; index++) {
        const piece = value.slice(
          index * PIECE_LENGTH,
          (index + 1) * PIECE_LENGTH,
        );
        await this.secrets.set(`${name}.${slot}${index}`, piece);
      }
      await this.secrets.set(name, `${slot}${count}`);
      await this.#clear(`${name}.${oldSlot}`);
    });
  }

  remove(name: string): Promise<void> {
    return failingAs("keychain", async () => {
      await this.secrets.remove(name);
      for (const slot of SLOTS) await this.#clear(`${name}.${slot}`);
    });
  }

  /** Last piece first, so that a kill leaves no piece behind a gap. */
  async #clear(slot: string): Promise<void> {
    let count = 0;
    while ((await this.secrets.get(slot + count)) !== null) count++;
    while (count > 0) await this.secrets.remove(slot + --count);
  }
}
