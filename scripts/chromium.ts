import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** Launches the installed Chromium, without the requests that it otherwise makes on its own. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
  if (!executablePath) throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");

  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-quic",
      "--disable-sync",
      "--font-render-hinting=none",
    ],
  };
}
