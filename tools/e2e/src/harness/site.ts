import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import type { Browser, BrowserContextOptions, Page } from "playwright-core";
import sirv from "sirv";

import { serveRecordings } from "@companion/stand-in/replay/folder";
import type { Recordings } from "@companion/stand-in/replay/recordings";

import { chromiumPath, launchBrowser } from "./browser";
import { SITE_FOLDER } from "./build";
import { SHIFT_DATE } from "./clock";

/** For a test's `skip` option. */
export const withoutChromium = chromiumPath ? false : "Chromium was not found";

export interface Site {
  url: string;
  browser: Browser;
  /** Uncaught errors, and requests to anywhere but this site. Should stay empty. */
  problems: string[];
  /** A fresh install, at 390 by 844. */
  newPage(options?: BrowserContextOptions): Promise<Page>;
  /** A fresh install that has opened the demo and has its catalog. */
  openDemo(options?: BrowserContextOptions): Promise<Page>;
  close(): Promise<void>;
}

interface SiteOptions {
  recordings?: Recordings;
  /** Answers /relay, with that prefix taken off. */
  relay?: RequestListener;
  folder?: string;
  /** For timing. Otherwise a page's date is `testNow`. */
  isRealTime?: boolean;
}

const OWN_ORIGIN_ONLY =
  "default-src 'self' data: blob: 'unsafe-inline' 'unsafe-eval'";

const notFound: RequestListener = (_, response) =>
  response.writeHead(404).end();

/** Serves the built web app on loopback, and starts a browser for it. */
export async function openSite({
  recordings,
  relay,
  folder = SITE_FOLDER,
  isRealTime = false,
}: SiteOptions = {}): Promise<Site> {
  const files = sirv(folder, { single: true, etag: true });
  const mounts = {
    "/recordings": recordings ? serveRecordings(recordings) : notFound,
    "/relay": relay ?? notFound,
  };
  const server = createServer((request, response) => {
    // The browser refuses any other host before it opens a connection.
    response.setHeader("Content-Security-Policy", OWN_ORIGIN_ONLY);
    const mount = Object.entries(mounts).find(([prefix]) =>
      request.url?.startsWith(`${prefix}/`),
    );
    if (!mount) return files(request, response);
    request.url = request.url?.slice(mount[0].length);
    mount[1](request, response);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;
  const browser = await launchBrowser();
  const problems: string[] = [];

  const newPage: Site["newPage"] = async (options) => {
    const page = await browser.newPage({
      baseURL: url,
      viewport: { width: 390, height: 844 },
      locale: "en-US",
      timezoneId: "UTC",
      ...options,
    });
    if (!isRealTime) await page.addInitScript(SHIFT_DATE);
    page.on("pageerror", (error) =>
      problems.push(error.stack ?? error.message),
    );
    page.on("request", (request) => {
      if (!/^(data:|blob:|http:\/\/localhost:)/.test(request.url()))
        problems.push(request.url());
    });
    return page;
  };

  return {
    url,
    browser,
    problems,
    newPage,
    async openDemo(options) {
      const page = await newPage(options);
      await page.goto("/");
      await page.getByRole("button", { name: "Try the demo" }).click();
      await page
        .getByText(/^(Select|Deluxe|Premium|Exclusive|Ultra)$/)
        .first()
        .waitFor();
      return page;
    },
    async close() {
      await browser.close();
      server.closeAllConnections();
      server.close();
    },
  };
}
