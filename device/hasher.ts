import { getRandomBytesAsync } from "expo-crypto";
import { pbkdf2 } from "react-native-quick-crypto";
import type { Hasher } from "@/libs/ports";

/** PBKDF2 runs in native code, on another thread. In Hermes it would take seconds. */
export const hasher: Hasher = {
  randomBytes: getRandomBytesAsync,
  pbkdf2Sha256: (secret, salt, iterations, length) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, iterations, length, "sha256", (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error),
      );
    }),
};
