import { http, io } from "./clients";

/** A phone's bundle holds them already, and evaluates them on first use. */
export const loadClients = async () => ({ http, io });
