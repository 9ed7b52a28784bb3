import type { Device } from "./device";

// netinfo's web build listens only to the Network Information API in Chromium, and so misses `online` and `offline`.
export const watchConnection: Device["watchConnection"] = (onChange) => {
  const { connection } = navigator as { connection?: EventTarget & { type?: string } };
  const report = (): void => onChange({ online: navigator.onLine, metered: connection?.type === "cellular" });
  const listening = new AbortController();
  window.addEventListener("online", report, listening);
  window.addEventListener("offline", report, listening);
  connection?.addEventListener("change", report, listening);
  report();
  return () => listening.abort();
};
