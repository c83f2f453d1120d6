import { ID_LENGTH, idFromBytes } from "@family-trail/core";
import { getRandomValues } from "expo-crypto";

export const newId = (): string => idFromBytes(getRandomValues(new Uint8Array(ID_LENGTH)));

export const freshSecret = (): string => newId() + newId() + newId();
