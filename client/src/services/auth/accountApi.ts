import {
  accountSchema,
  CONSENT_POLICY_VERSION,
  idTokenSchema,
  joinCodeSchema,
  sessionSchema,
  signInOptionsSchema,
  type CodeExchange,
  type CodeRequest,
  type FamilyStartRequest,
  type IdentityProof,
  type JoinRequest,
} from "@family-trail/core/accounts";
import * as z from "zod";
import { callServer } from "@/src/services/http";
import { openStore } from "@/src/services/sync";
import { sessionEndFor } from "@/src/services/sync/sessionEnd";
import { withRetries } from "./retry";
import { sessionToken } from "./sessionToken";

/** These calls use something up, so a slow answer is worth a longer wait than a second try. */
const PATIENT_MS = 45_000;
const SIGN_OUT_MS = 4000;

const nothing = z.null();

type Method = "get" | "post" | "delete";

const ask = <Data>(method: Method, url: string, shape: z.ZodType<Data>, data?: object) =>
  callServer({ method, url, data, timeout: PATIENT_MS }, shape);

/** A call that needs the session. A 401 seals the phone, and a farewell wipes it. */
const askSignedIn: typeof ask = async (...call) => {
  const store = await openStore();
  const { account } = store.getState();
  return ask(...call).catch((error: unknown) => {
    const end = sessionEndFor(error);
    if (end && account.accountId && store.getState().account === account) store.dispatch(end);
    throw error;
  });
};

export const accountApi = {
  signInOptions: () => callServer({ url: "/auth/providers" }, signInOptionsSchema),
  localToken: (request: { key: string; name: string; secret: string }) =>
    withRetries(() => ask("post", "/auth/local-token", idTokenSchema, request)),
  exchangeCode: (request: CodeExchange) =>
    withRetries(() => ask("post", "/auth/token", idTokenSchema, request)),
  openSession(proof: IdentityProof) {
    const request = { ...proof, transport: sessionToken.transport };
    return withRetries(() => ask("post", "/auth/session", sessionSchema, request));
  },
  closeSession: () =>
    callServer({ method: "delete", url: "/auth/session", timeout: SIGN_OUT_MS }, nothing),

  account: () => askSignedIn("get", "/auth/session", accountSchema),
  reauthenticate: (proof: IdentityProof) =>
    withRetries(() => askSignedIn("post", "/auth/reauthenticate", nothing, proof)),
  giveConsent(signatureName: string, proof: IdentityProof) {
    const consent = { agreed: true, signatureName, policyVersion: CONSENT_POLICY_VERSION, proof };
    return withRetries(() => askSignedIn("post", "/consent", accountSchema, consent));
  },
  startFamily: (request: FamilyStartRequest) =>
    withRetries(() => askSignedIn("post", "/family", accountSchema, request)),
  join: (request: JoinRequest) =>
    withRetries(() => askSignedIn("post", "/join", accountSchema, request)),
  openCodes: () => askSignedIn("get", "/family/codes", z.array(joinCodeSchema)),
  issueCode: (request: CodeRequest) =>
    askSignedIn("post", "/family/codes", joinCodeSchema, request),
  cancelCode: (code: string) => askSignedIn("post", "/family/codes/cancel", nothing, { code }),
  unlinkTeen: (memberId: string) => askSignedIn("post", "/family/unlink", nothing, { memberId }),
  handOverOrganizer: (memberId: string) =>
    askSignedIn("post", "/family/organizer", nothing, { memberId }),
  /** Passed on unread, so that a newer server's fields are not dropped. */
  exportFamily: () => askSignedIn("get", "/family/export", z.record(z.string(), z.unknown())),
  deleteFamily: () => askSignedIn("delete", "/family", nothing),
  deleteAccount: () => askSignedIn("delete", "/account", nothing),
};
