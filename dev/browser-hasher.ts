import type { Hasher } from "@/libs/ports";
import { getRandomBytesAsync } from "expo-crypto";

export const browserHasher: Hasher = {
  randomBytes: getRandomBytesAsync,
  async pbkdf2Sha256(secret, salt, iterations, length) {
    const key = await crypto.subtle.importKey(
      "raw",
      new TextEncoder().encode(secret),
      "PBKDF2",
      false,
      ["deriveBits"],
    );
    const method = {
      name: "PBKDF2",
      hash: "SHA-256",
      salt: new Uint8Array(salt),
      iterations,
    };
    return new Uint8Array(
      await crypto.subtle.deriveBits(method, key, length * 8),
    );
  },
};
