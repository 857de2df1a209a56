import type { Hasher } from "../ports";

export const PIN_LENGTH = 6;

const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH}}$`);
const ITERATIONS = 100_000;
const HASH_BYTES = 32;
const SALT_BYTES = 16;

/** Both in hex. */
export type HashedPin = { pinHash: string; pinSalt: string };

function toHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join(
    "",
  );
}

function fromHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

/** Looks at every byte, so that its time says nothing about where two hashes differ. */
function equalInConstantTime(a: Uint8Array, b: Uint8Array): boolean {
  return (
    a.reduce(
      (difference, byte, index) => difference | (byte ^ (b[index] ?? 0)),
      a.length ^ b.length,
    ) === 0
  );
}

export async function hashPin(hasher: Hasher, pin: string): Promise<HashedPin> {
  if (!PIN_PATTERN.test(pin)) {
    throw new RangeError(`A PIN has ${PIN_LENGTH} digits`);
  }
  const salt = await hasher.randomBytes(SALT_BYTES);
  const hash = await hasher.pbkdf2Sha256(pin, salt, ITERATIONS, HASH_BYTES);
  return { pinHash: toHex(hash), pinSalt: toHex(salt) };
}

export async function pinMatches(
  hasher: Hasher,
  pin: string,
  { pinHash, pinSalt }: HashedPin,
): Promise<boolean> {
  const hash = await hasher.pbkdf2Sha256(
    pin,
    fromHex(pinSalt),
    ITERATIONS,
    HASH_BYTES,
  );
  return equalInConstantTime(hash, fromHex(pinHash));
}
