import { createHash } from "node:crypto";
import { NOW } from "./builders";

export function fakeClock(start = NOW) {
  let time = start.getTime();
  return {
    now: () => new Date(time),
    advance(milliseconds) {
      time += milliseconds;
    },
  };
}

/** Deterministic and instant. */
export function fakeHasher() {
  return {
    randomBytes: async (length) => new Uint8Array(length).fill(0xa7),
    pbkdf2Sha256: async (secret, salt) =>
      new Uint8Array(createHash("sha256").update(salt).update(secret).digest()),
  };
}

export function fakeKeyValueStore(entries = {}) {
  const values = new Map(Object.entries(entries));
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}
