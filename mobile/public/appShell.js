/* global self, caches */
// The service worker that opens the web app with no signal. It keeps the page and its built files, never an API reply.

const SHELL = "app-shell";
const PAGES = ["/", "/sign-in"];
const BUILT_FILE = /^\/(_expo\/static\/|assets\/|favicon\.ico$)/;
const NAMED_FILE = /(?<=["'])\/(?:(?:_expo\/static|assets)\/[^"'\s]+\.\w+|favicon\.ico)(?=["'])/g;
const PATIENCE_MS = 3000;
const ANY_HEADERS = { ignoreVary: true };

/** Keeps every built file that a page or script names. A name holds its content's hash, so each is fetched once. */
const keepFilesNamedIn = async (source, cache, kept) => {
  const paths = [...new Set((await source.text()).match(NAMED_FILE))].filter((path) => !kept.has(path));
  paths.forEach((path) => kept.add(path));
  await Promise.all(
    paths.map(async (path) => {
      if (!(await cache.match(path, ANY_HEADERS))) await cache.add(path);
      if (path.endsWith(".js")) await keepFilesNamedIn(await cache.match(path, ANY_HEADERS), cache, kept);
    }),
  );
};

/** The page is replaced only once all its files are kept, so an update that is cut short leaves the old app whole. */
const keepShell = async (page) => {
  const cache = await caches.open(SHELL);
  const kept = new Set(["/"]);
  await keepFilesNamedIn(page.clone(), cache, kept);
  await cache.put("/", page);
  const stale = (await cache.keys()).filter(({ url }) => !kept.has(new URL(url).pathname));
  await Promise.all(stale.map((request) => cache.delete(request, ANY_HEADERS)));
};

const fetchPage = async () => {
  const page = await fetch("/", { cache: "no-cache", redirect: "error" });
  // A Wi-Fi sign-in page or a proxy's error names none of the app's files.
  if (!page.ok || !(await page.clone().text()).includes("/_expo/static/")) throw new Error("The app did not answer.");
  return page;
};

const openPage = async (event) => {
  const fresh = fetchPage();
  event.waitUntil(fresh.then((page) => keepShell(page.clone())).catch(() => undefined));
  const saved = await caches.match("/", ANY_HEADERS);
  if (!saved) return fresh;
  return Promise.race([fresh.catch(() => saved), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, saved))]);
};

self.addEventListener("install", (event) => {
  self.skipWaiting();
  event.waitUntil(fetchPage().then(keepShell));
});

self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin) return;
  if (event.request.mode === "navigate" && PAGES.includes(pathname)) event.respondWith(openPage(event));
  else if (BUILT_FILE.test(pathname))
    event.respondWith(caches.match(pathname, ANY_HEADERS).then((file) => file ?? fetch(event.request)));
});
