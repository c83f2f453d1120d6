import {
  accountDeletionSchema,
  accountSchema,
  codePreviewSchema,
  codeRequestSchema,
  familyStartSchema,
  joinCodeSchema,
  joinRequestSchema,
  memberRefSchema,
  typedCodeSchema,
} from "@family-trail/core/accounts";
import { familyExportSchema, importQuerySchema } from "@family-trail/core/export";
import * as z from "zod/mini";
import type { ServerContext } from "../context";
import { JsonPieces } from "../lib/jsonPieces";
import { declareRoute, type Route } from "../lib/route";
import { deleteAccount, deleteFamily } from "../services/accounts/deletion";
import { exportFamily } from "../services/accounts/exportFamily";
import type { Identity } from "../services/accounts/identity";
import { importFamily } from "../services/accounts/importFamily";
import {
  cancelCode,
  issueCode,
  joinFamily,
  openCodes,
  previewCode,
} from "../services/accounts/joinCodes";
import { handOverOrganizer, startFamily, unlinkTeen } from "../services/accounts/roles";

export function familyRoutes(context: ServerContext, identity: Identity): Route[] {
  return [
    declareRoute({
      method: "post",
      path: "/family",
      summary: "Starts a family with the caller as its Organizer",
      needsSession: true,
      body: familyStartSchema,
      response: accountSchema,
      handle: ({ caller, body }) => startFamily(context, caller, body),
    }),
    declareRoute({
      method: "post",
      path: "/family/import",
      summary: "Starts a family from the export file in the body, after consent",
      needsSession: true,
      query: importQuerySchema,
      response: accountSchema,
      handle: ({ caller, query, request }) =>
        importFamily(context, caller, request, query.memberId),
    }),
    declareRoute({
      method: "post",
      path: "/join",
      summary: "Joins a family with a code",
      needsSession: true,
      body: joinRequestSchema,
      response: accountSchema,
      handle: ({ caller, body }) => joinFamily(context, caller, body),
    }),
    declareRoute({
      method: "post",
      path: "/join/preview",
      summary: "Says which family and role a code gives, without using it",
      needsSession: true,
      body: z.omit(joinRequestSchema, { displayName: true }),
      response: codePreviewSchema,
      handle: ({ caller, body }) => previewCode(context, caller, body),
    }),
    declareRoute({
      method: "get",
      path: "/family/codes",
      summary: "Lists the codes that can still be used (adults)",
      needsSession: true,
      response: z.array(joinCodeSchema),
      handle: ({ caller }) => openCodes(context, caller),
    }),
    declareRoute({
      method: "post",
      path: "/family/codes",
      summary: "Issues an adult or teen code (adults)",
      needsSession: true,
      body: codeRequestSchema,
      response: joinCodeSchema,
      handle: ({ caller, body }) => issueCode(context, caller, body),
    }),
    declareRoute({
      method: "post",
      path: "/family/codes/cancel",
      summary: "Cancels an unused code (adults)",
      needsSession: true,
      body: z.object({ code: typedCodeSchema.check(z.regex(/^\w+$/)) }),
      response: z.null(),
      handle: ({ caller, body }) => cancelCode(context, caller, body.code),
    }),
    declareRoute({
      method: "post",
      path: "/family/unlink",
      summary: "Takes away a teen's sign-in and keeps their history (adults)",
      needsSession: true,
      body: memberRefSchema,
      response: z.null(),
      handle: ({ caller, body }) => unlinkTeen(context, caller, body.memberId),
    }),
    declareRoute({
      method: "post",
      path: "/family/organizer",
      summary: "Hands the Organizer role to another adult (Organizer)",
      needsSession: true,
      body: memberRefSchema,
      response: z.null(),
      handle: ({ caller, body }) => handOverOrganizer(context, caller, body.memberId),
    }),
    declareRoute({
      method: "get",
      path: "/family/export",
      summary: "Gives every record of the family (adults)",
      needsSession: true,
      response: familyExportSchema,
      handle: async ({ caller }) => new JsonPieces(await exportFamily(context, caller)),
    }),
    declareRoute({
      method: "delete",
      path: "/family",
      summary: "Deletes the family and its accounts, and signs everyone out (Organizer)",
      needsSession: true,
      response: z.null(),
      handle: ({ caller }) => deleteFamily(context, identity, caller),
    }),
    declareRoute({
      method: "delete",
      path: "/account",
      summary: "Deletes the caller's account (anyone but the Organizer)",
      needsSession: true,
      query: accountDeletionSchema,
      response: z.null(),
      handle: ({ caller, query }) => deleteAccount(context, identity, caller, query),
    }),
  ];
}
