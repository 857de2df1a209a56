import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import which from "which";

function findChromium() {
  const names = ["chromium", "chromium-browser", "google-chrome"];
  const found =
    process.env.CHROMIUM ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) {
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM to its program.",
    );
  }
  return found;
}

/** No name resolves, so neither the app nor the browser can reach another host. */
export const launchOptions = {
  executablePath: findChromium(),
  args: [
    "--no-proxy-server",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
  ],
};

/** Serves what `npm run build:preview` exported, on a free port of the loopback address. */
export async function servePreview() {
  const server = createServer(
    sirv("dev/dist", { single: true, dotfiles: true, etag: true }),
  ).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
