import { createHash } from "node:crypto";
import type { InternalAxiosRequestConfig } from "axios";
import { expect } from "vitest";
import { listOf, type Records } from "@passport/core/sync/records";
import type { Photo } from "@passport/core/wire/photos";

/** What one account's traveller has been shown or told is saved, on either phone. The end state is held to it. */
export const promisesTo = () => {
  const stamps = new Set<string>();
  /** By fingerprint, since a shot may get its record much later. */
  const photos = new Map<string | null, Uint8Array>();
  const texts = new Map<string, string>();
  const deleted = new Set<string>();
  const settings = new Map<string, { value: string; byPhones: Set<number> }>();

  return {
    stamps,
    photos,
    tookPhoto: (bytes: Uint8Array) => photos.set(createHash("sha256").update(bytes).digest("base64"), bytes),
    deletedPhoto: ({ id, fingerprint }: Photo) => {
      deleted.add(id);
      photos.delete(fingerprint);
    },
    wroteText: (text: string, entryId: string, replacing?: string) => {
      texts.set(text, entryId);
      if (replacing) texts.delete(replacing);
    },
    deletedRecord: (id: string, text?: string) => {
      deleted.add(id);
      if (text) texts.delete(text);
    },
    /** Where only one phone ever chose, its last choice must stand, however late its earlier ones arrive. */
    chose: (setting: string, value: string, phone: number) =>
      settings.set(setting, { value, byPhones: new Set([...(settings.get(setting)?.byPhones ?? []), phone]) }),

    expectKept: (records: Records) => {
      expect(Object.keys(records.visit).sort(), "a stamp was lost or invented").toEqual([...stamps].sort());
      const bodies = listOf(records.entry).map(({ body }) => body);
      for (const [text, id] of texts) if (!deleted.has(id)) expect(bodies, "a journal text was lost").toContain(text);
      for (const id of deleted)
        expect(records.entry[id] ?? records.photo[id], "a deleted record came back").toBeFalsy();
      for (const [setting, { value, byPhones }] of settings) {
        const found = setting === "units" ? records.profile.me?.units : records.stopState[setting]?.state;
        if (byPhones.size === 1 && !stamps.has(setting)) expect(found ?? "pending", "an old choice won").toBe(value);
      }
      expect(listOf(records.trip).filter(({ status }) => status === "active").length).toBeLessThanOrEqual(1);
    },
  };
};

/** Remembers whose each id and token is, and notes any request that mixes two accounts. */
export const ownership = () => {
  const owners = new Map<string, string>();
  const breaches: string[] = [];
  return {
    breaches,
    claim: (idOrToken: string, userId: string) => void (owners.has(idOrToken) || owners.set(idOrToken, userId)),
    inspect: ({ url = "", data, headers }: InternalAxiosRequestConfig) => {
      const sender = owners.get(String(headers.Authorization).replace("Bearer ", ""));
      for (const [id] of `${url} ${typeof data === "string" ? data : ""}`.matchAll(/[0-9a-f]{8}-[0-9a-f-]{27}/g)) {
        if (sender && (owners.get(id) ?? sender) !== sender) breaches.push(`${url} carried another account's ${id}`);
      }
    },
  };
};
