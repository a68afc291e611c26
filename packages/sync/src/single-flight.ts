/** Callers who ask for a job while it runs share that run. */
export class SingleFlight {
  readonly #running = new Map<string, Promise<unknown>>();

  run<T>(key: string, job: () => Promise<T>): Promise<T> {
    let flight = this.#running.get(key) as Promise<T> | undefined;
    if (!flight) {
      flight = job().finally(() => this.#running.delete(key));
      this.#running.set(key, flight);
    }
    return flight;
  }
}
