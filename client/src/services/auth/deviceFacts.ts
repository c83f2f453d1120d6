import AsyncStorage from "@react-native-async-storage/async-storage";
import { newId } from "@/src/services/ids";

type Fact = "deviceId" | "localKey" | "localName";

/** Small things that sign-in needs before there is an account. A full disk only makes it ask. */
export const deviceFacts = {
  read: (fact: Fact) => AsyncStorage.getItem(`sign-in:${fact}`).catch(() => null),
  save: (fact: Fact, value: string) =>
    AsyncStorage.setItem(`sign-in:${fact}`, value).catch(() => undefined),
  forget: (fact: Fact) => AsyncStorage.removeItem(`sign-in:${fact}`).catch(() => undefined),
};

/** A random id that serves only to count wrong codes. */
export async function readDeviceId(): Promise<string> {
  const id = (await deviceFacts.read("deviceId")) ?? newId();
  await deviceFacts.save("deviceId", id);
  return id;
}
