import { fakeClock, fakeHasher } from "@/test/fakes";
import { installWith } from "@/test/sqlite";
import { createGuard } from "../guard";
import { hashPin } from "../pin-hash";

const PIN = "123456";
let needs, clock, file;

const stored = async () => (await needs.repository.overview()).settings;
const launch = async () => createGuard(needs, await stored());
async function guessWrong(guard, times) {
  for (let count = 0; count < times; count++) {
    expect(await guard.attempt("000000")).toBe(false);
  }
}

beforeEach(async () => {
  const install = await installWith();
  ({ file } = install);
  clock = fakeClock();
  needs = {
    repository: install.repository,
    clock,
    hasher: fakeHasher(),
    logError() {},
  };
  await needs.repository.write({ settings: await hashPin(needs.hasher, PIN) });
});

it("hashes six digits, and nothing else, at 100,000 iterations", async () => {
  const derive = jest.spyOn(needs.hasher, "pbkdf2Sha256");
  expect(await hashPin(needs.hasher, PIN)).toEqual({
    pinHash: expect.stringMatching(/^[\da-f]{64}$/),
    pinSalt: "a7".repeat(16),
  });
  expect(derive).toHaveBeenCalledWith(PIN, expect.any(Uint8Array), 100_000, 32);
  for (const pin of ["12345", "1234567", "12345a"]) {
    await expect(hashPin(needs.hasher, pin)).rejects.toThrow("6 digits");
  }
});

describe.each([
  ["that works", "OFF"],
  ["that takes no writes", "ON"],
])("on a disk %s", (_, readOnly) => {
  let guard;
  beforeEach(async () => {
    await file.query(`PRAGMA query_only = ${readOnly}`);
    guard = await launch();
  });

  it("locks out for 30 s after five wrong entries", async () => {
    await guessWrong(guard, 5);
    expect(guard.lockoutMs()).toBe(30_000);
    clock.advance(29_999);
    expect(await guard.attempt(PIN)).toBe(false);
    clock.advance(1);
    await guessWrong(guard, 5);
    expect(guard.lockoutMs()).toBe(30_000);
    clock.advance(30_000);
    expect(await guard.attempt(PIN)).toBe(true);
  });

  it("unlocks on a correct fifth entry, and starts counting again", async () => {
    await guessWrong(guard, 4);
    expect(await guard.attempt(PIN)).toBe(true);
    expect([guard.lockoutMs(), guard.attemptsLeft()]).toEqual([0, 5]);
  });

  it("does not lengthen a lockout when the clock goes back", async () => {
    await guessWrong(guard, 5);
    clock.advance(20_000);
    expect(guard.lockoutMs()).toBe(10_000);
    clock.advance(-86_400_000);
    expect(guard.lockoutMs()).toBe(10_000);
    clock.advance(10_000);
    expect(await guard.attempt(PIN)).toBe(true);
  });

  it.each([
    [59_999, false],
    [60_000, true],
    [-300_000, true],
  ])("after %d ms away, must lock: %s", (away, locks) => {
    guard.leave();
    clock.advance(away);
    expect(guard.comeBack()).toBe(locks);
    clock.advance(60_000);
    expect(guard.comeBack()).toBe(false);
  });
});

it("keeps the count and the lockout across restarts", async () => {
  await guessWrong(await launch(), 3);
  await guessWrong(await launch(), 2);
  clock.advance(10_000);
  expect((await launch()).lockoutMs()).toBe(20_000);
  clock.advance(-86_400_000);
  expect((await launch()).lockoutMs()).toBe(30_000);
});

it("stores an attempt before it hashes it", async () => {
  let countWhileHashing;
  needs.hasher.pbkdf2Sha256 = async () => {
    countWhileHashing = (await stored()).failedAttempts;
    return new Uint8Array();
  };
  expect(await (await launch()).attempt(PIN)).toBe(false);
  expect(countWhileHashing).toBe(1);
});

it.each([0, 15, 31])(
  "refuses a hash that differs only in byte %d",
  async (index) => {
    const { pbkdf2Sha256 } = needs.hasher;
    needs.hasher.pbkdf2Sha256 = async (...input) => {
      const hash = await pbkdf2Sha256(...input);
      hash[index] ^= 1;
      return hash;
    };
    expect(await (await launch()).attempt(PIN)).toBe(false);
  },
);
