import {
  changeSchema,
  familyEventSchema,
  familySchema,
  FORMAT,
  FORMAT_HEADER,
  goalSchema,
  memberSchema,
  patchSchema,
  planSchema,
  pushMessageSchema,
  refusalSchema,
  stepSchema,
} from "@family-trail/core";
import { accountSchema } from "@family-trail/core/accounts";
import * as z from "zod";
import rootPackage from "../../package.json" with { type: "json" };
import type { Route } from "../src/lib/route";

export const OPEN_API_FILE = new URL("../../docs/openapi.json", import.meta.url);

/** Shapes that several routes share, or that only a socket or a change list carries. */
const NAMED_SHAPES = {
  Account: accountSchema,
  Change: changeSchema,
  Failure: z.object({
    success: z.literal(false),
    error: z.object({ code: z.string(), message: z.string() }),
  }),
  Family: familySchema,
  FamilyEvent: familyEventSchema,
  Goal: goalSchema,
  Member: memberSchema,
  Patch: patchSchema,
  Plan: planSchema,
  PushMessage: pushMessageSchema,
  Refusal: refusalSchema,
  Step: stepSchema,
};

const AS_RECEIVED = { io: "input", unrepresentable: "any" } as const;
const addressOf = (id: string) => `#/components/schemas/${id}`;
const jsonOf = (id: string) => ({ "application/json": { schema: { $ref: addressOf(id) } } });

function parametersOf(query: z.core.$ZodType) {
  const { properties = {}, required = [] } = z.toJSONSchema(query, AS_RECEIVED);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: "query",
    required: required.includes(name),
    schema,
  }));
}

/** The OpenAPI 3.1 description of some routes, made from the zod shapes that they check. */
export function describeApi(routes: Route[]) {
  const shapes = z.registry<{ id: string }>();
  for (const [id, shape] of Object.entries(NAMED_SHAPES)) shapes.add(shape, { id });
  function contentOf(shape: z.core.$ZodType, newId: string) {
    if (!shapes.has(shape)) shapes.add(shape, { id: newId });
    return jsonOf(shapes.get(shape)?.id ?? newId);
  }

  const paths: Record<string, Record<string, object>> = {};
  for (const { method, path, summary, needsSession, query, body, response } of routes) {
    const operationId =
      method + path.replace(/[/-](\w)/g, (_, first: string) => first.toUpperCase());
    const envelope = response && z.object({ success: z.literal(true), data: response });
    (paths[path] ??= {})[method] = {
      operationId,
      summary,
      security: needsSession ? [{ bearer: [] }, { cookie: [] }] : [],
      parameters: [
        { $ref: "#/components/parameters/Format" },
        ...(query ? parametersOf(query) : []),
      ],
      requestBody: body && { required: true, content: contentOf(body, `${operationId}Body`) },
      responses: {
        ...(envelope
          ? { 200: { description: "Done", content: contentOf(envelope, `${operationId}Answer`) } }
          : { 303: { description: "A redirect" } }),
        default: { description: "Refused or failed", content: jsonOf("Failure") },
      },
    };
  }

  const { schemas } = z.toJSONSchema(shapes, { ...AS_RECEIVED, uri: addressOf });
  for (const schema of Object.values(schemas)) {
    delete schema.$schema;
    delete schema.$id;
  }
  return {
    openapi: "3.1.0",
    info: { title: "Family Trail", version: rootPackage.version },
    paths,
    components: {
      parameters: {
        Format: { name: FORMAT_HEADER, in: "header", schema: { type: "integer", default: FORMAT } },
      },
      securitySchemes: {
        bearer: { type: "http", scheme: "bearer" },
        cookie: { type: "apiKey", in: "cookie", name: "trail_session" },
      },
      schemas,
    },
  };
}
