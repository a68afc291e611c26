export interface Reply {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Tests read any field.
  body: any;
}

export type Send = (path: string, options: RequestInit) => Promise<Response>;

let clients = 0;

export const OFFERS = [875, 1275, 1775, 2175].map((costVP, index) => ({
  skinLevelId: `0000000${index}-aaaa-bbbb-cccc-000000000000`,
  costVP,
}));

/** One install, as the relay sees it. Each has an address of its own. */
export class Client {
  id = "";
  token = "";
  address = `2001:db8:${(++clients).toString(16)}::1`;

  constructor(public send: Send) {}

  /** `route` is a method and a path. A string is sent as it is, all else as JSON. */
  async call(route: string, body?: unknown, headers = {}): Promise<Reply> {
    const [method, path] = route.split(" ") as [string, string];
    const response = await this.send(path, {
      method,
      body: typeof body === "string" ? body : JSON.stringify(body),
      headers: {
        authorization: `Bearer ${this.token}`,
        "content-type": "application/json",
        "x-forwarded-for": this.address,
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text && JSON.parse(text),
    };
  }

  /** The body of a call that must succeed. */
  async ok(route: string, body?: unknown): Promise<Reply["body"]> {
    const reply = await this.call(route, body);
    if (reply.status !== 200)
      throw new Error(`${route}: ${reply.status} ${reply.body.message}`);
    return reply.body;
  }

  async signUp(displayName?: string, isDemo?: boolean): Promise<this> {
    const identity = await this.ok("POST /identity", { displayName, isDemo });
    return Object.assign(this, identity);
  }

  async newCode(): Promise<string> {
    return (await this.ok("POST /pairs/code")).code;
  }

  async pairWith(other: Client): Promise<void> {
    await this.ok("POST /pairs/join", { code: await other.newCode() });
  }

  share(changes = {}): Promise<Reply> {
    return this.call("PUT /shared-store", {
      ownerId: this.id,
      date: "2024-05-02",
      offers: OFFERS,
      streakCount: 7,
      ...changes,
    });
  }

  async friends(): Promise<Reply["body"][]> {
    return (await this.ok("GET /friends/stores")).friends;
  }
}
