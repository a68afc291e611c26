import type { Random } from "../random";
import type { Economy } from "./economy";
import type { Seat } from "./lobby";

const ABILITIES = ["Ability1", "Ability2", "GrenadeAbility", "Ultimate"];

const NO_ECONOMY = {
  loadoutValue: 0,
  weapon: "",
  armor: "",
  remaining: 0,
  spent: 0,
};

interface Sheet {
  kills: object[];
  damage: object[];
  score: number;
  economy: Economy;
}

/** What is common to the rounds of one simulated match. */
export interface Arena {
  random: Random;
  /** Draws positions alone, so that a lean reply tells of the same fights. */
  scenery: Random;
  seats: Seat[];
  /** Leaves out the bystanders' positions, which are most of a reply's size. */
  isLean: boolean;
  /** Every kill so far, as the reply's top-level list has them. */
  kills: object[];
  gameTime: number;
}

/** The kills and damage of one round, in wire format. */
export class Fight {
  time = 0;
  alive: Seat[];
  readonly #sheets = new Map<Seat, Sheet>();

  constructor(
    private readonly arena: Arena,
    readonly round: number,
  ) {
    this.alive = arena.seats;
  }

  sheet(seat: Seat): Sheet {
    let sheet = this.#sheets.get(seat);
    if (!sheet) {
      sheet = { kills: [], damage: [], score: 0, economy: NO_ECONOMY };
      this.#sheets.set(seat, sheet);
    }
    return sheet;
  }

  /** Better players come up more often. */
  pickBySkill(seats: Seat[]): Seat {
    const { random } = this.arena;
    for (;;) {
      const seat = random.pick(seats);
      if (random.int(1, 7) <= seat.skill) return seat;
    }
  }

  place(): { x: number; y: number } {
    const { scenery } = this.arena;
    return { x: scenery.int(-3600, 3600), y: scenery.int(-3600, 3600) };
  }

  positions(seats: Seat[]): object[] {
    return seats.map(({ subject }) => ({
      subject,
      viewRadians: this.arena.scenery.int(0, 6_283_185) / 1e6,
      location: this.place(),
    }));
  }

  hit(from: Seat, to: Seat, damage: number): void {
    const { random } = this.arena;
    const headshots = damage > 100 && random.chance(from.skill / 8) ? 1 : 0;
    this.sheet(from).damage.push({
      receiver: to.subject,
      damage,
      legshots: random.chance(0.15) ? 1 : 0,
      bodyshots: headshots ? random.int(0, 2) : Math.ceil(damage / 45),
      headshots,
    });
    this.#score(from, damage);
  }

  kill(killer: Seat, victim: Seat, assistants: Seat[] = []): void {
    const { random } = this.arena;
    killer.totals.kills++;
    victim.totals.deaths++;
    for (const seat of assistants) seat.totals.assists++;
    this.#score(killer, random.int(70, 150));
    const [damageType, damageItem] = random.chance(0.05)
      ? ["Ability", random.pick(ABILITIES)]
      : ["Weapon", random.chance(0.01) ? "" : killer.weapon];
    this.#record(killer, victim, assistants, { damageType, damageItem });
  }

  /** A kill of oneself with 999 damage, which `stats.deaths` leaves out. */
  dieToSpike(seat: Seat): void {
    this.sheet(seat).damage.push({
      receiver: seat.subject,
      damage: 999,
      legshots: 0,
      bodyshots: 0,
      headshots: 0,
    });
    this.#record(seat, seat, [], { damageType: "Bomb", damageItem: "" });
  }

  /** The round's entry, with the fields that `outcome` does not give left empty. */
  finish(outcome: object): object {
    this.arena.gameTime += this.time + 37_000;
    return {
      roundNum: this.round,
      roundResult: "Eliminated",
      roundResultCode: "Elimination",
      roundCeremony: "CeremonyDefault",
      plantRoundTime: 0,
      plantPlayerLocations: null,
      plantLocation: { x: 0, y: 0 },
      plantSite: "",
      defuseRoundTime: 0,
      defusePlayerLocations: null,
      defuseLocation: { x: 0, y: 0 },
      playerEconomies: null,
      playerScores: null,
      playerStats: this.arena.seats.map((seat) => ({
        subject: seat.subject,
        ...this.sheet(seat),
        ...(!this.arena.isLean && {
          ability: {
            grenadeEffects: null,
            ability1Effects: null,
            ability2Effects: null,
            ultimateEffects: null,
          },
          wasPenalized: false,
          stayedInSpawn: false,
        }),
        wasAfk: false,
      })),
      ...outcome,
    };
  }

  #score(seat: Seat, points: number): void {
    this.sheet(seat).score += points;
    seat.totals.score += points;
  }

  #record(killer: Seat, victim: Seat, assistants: Seat[], blow: object): void {
    const { arena } = this;
    const seen = this.alive.filter(
      (seat) => seat !== victim && (seat === killer || !arena.isLean),
    );
    const kill = {
      gameTime: arena.gameTime + this.time,
      roundTime: this.time,
      killer: killer.subject,
      victim: victim.subject,
      victimLocation: this.place(),
      assistants: assistants.map(({ subject }) => subject),
      playerLocations: this.positions(seen),
      finishingDamage: { ...blow, isSecondaryFireMode: false },
    };
    this.sheet(killer).kills.push(kill);
    arena.kills.push({ ...kill, round: this.round });
  }
}
