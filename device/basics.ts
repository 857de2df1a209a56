// Gives Hermes the random source that uuid needs, so it must come first.
import "react-native-get-random-values";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { v4 } from "uuid";
import type { Clock, KeyValueStore } from "@/libs/ports";

export const clock: Clock = { now: () => new Date() };

export const preferences: KeyValueStore = AsyncStorage;

export function newId(): string {
  return v4();
}
