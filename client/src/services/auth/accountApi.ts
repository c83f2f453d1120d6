import {
  accountSchema,
  codePreviewSchema,
  CONSENT_POLICY_VERSION,
  idTokenSchema,
  joinCodeSchema,
  sessionSchema,
  signInOptionsSchema,
  type AccountDeletion,
  type CodeExchange,
  type CodeRequest,
  type FamilyStartRequest,
  type IdentityProof,
  type JoinRequest,
} from "@family-trail/core/accounts";
import * as z from "zod/mini";
import { callServer } from "@/src/services/http";
import { withRetries } from "./retry";
import { sessionToken } from "./sessionToken";

/** These calls use something up, so a slow answer is worth a longer wait than a second try. */
const PATIENT_MS = 45_000;
const UPLOAD_MS = 300_000;

const nothing = z.null();

type Method = "get" | "post" | "delete";

const ask = <Data>(method: Method, url: string, shape: z.ZodMiniType<Data>, data?: object) =>
  callServer({ method, url, data, timeout: PATIENT_MS }, shape);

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
  /** Takes the token, because the phone has already forgotten it. */
  closeSession(token: string | null) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    return callServer({ method: "delete", url: "/auth/session", headers }, nothing);
  },

  account: () => ask("get", "/auth/session", accountSchema),
  giveConsent(signatureName: string, proof: IdentityProof) {
    const consent = { agreed: true, signatureName, policyVersion: CONSENT_POLICY_VERSION, proof };
    return withRetries(() => ask("post", "/consent", accountSchema, consent));
  },
  startFamily: (request: FamilyStartRequest) =>
    withRetries(() => ask("post", "/family", accountSchema, request)),
  /** Sends the file's text as it is. */
  importFamily: (text: string, memberId: string) =>
    callServer(
      {
        method: "post",
        url: "/family/import",
        params: { memberId },
        headers: { "Content-Type": "application/json" },
        data: text,
        transformRequest: [],
        timeout: UPLOAD_MS,
      },
      accountSchema,
    ),
  join: (request: JoinRequest) => withRetries(() => ask("post", "/join", accountSchema, request)),
  previewCode: (request: JoinRequest) =>
    withRetries(() => ask("post", "/join/preview", codePreviewSchema, request)),
  openCodes: () => ask("get", "/family/codes", z.array(joinCodeSchema)),
  issueCode: (request: CodeRequest) => ask("post", "/family/codes", joinCodeSchema, request),
  cancelCode: (code: string) => ask("post", "/family/codes/cancel", nothing, { code }),
  unlinkTeen: (memberId: string) => ask("post", "/family/unlink", nothing, { memberId }),
  handOverOrganizer: (memberId: string) => ask("post", "/family/organizer", nothing, { memberId }),
  /** Passed on unread, so that a newer server's fields are not dropped. */
  exportFamily: () => ask("get", "/family/export", z.record(z.string(), z.unknown())),
  deleteFamily: () => ask("delete", "/family", nothing),
  deleteAccount: (params: AccountDeletion) =>
    callServer({ method: "delete", url: "/account", params, timeout: PATIENT_MS }, nothing),
};
