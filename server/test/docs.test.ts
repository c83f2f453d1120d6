import { readFileSync } from "node:fs";
import {
  changeSchema,
  FAMILY_EVENTS,
  PLAN_SETTINGS,
  readChange,
  syncRequestSchema,
} from "@family-trail/core";
import { afterAll, beforeAll, expect, test } from "vitest";
import { describeApi, OPEN_API_FILE } from "../scripts/openApi";
import { settingsSchema } from "../src/settings";
import { launchTestServer } from "./support/harness";

const page = (name) => readFileSync(new URL(name, OPEN_API_FILE), "utf8");

let server;
beforeAll(async () => {
  server = await launchTestServer();
});
afterAll(() => server.close());

test("docs/openapi.json is what `npm run docs:api` writes", () => {
  const described = JSON.parse(JSON.stringify(describeApi(server.routes)));
  expect(JSON.parse(page("openapi.json"))).toEqual(described);
});

test("docs/api.md lists every route and event, and no route that is gone", () => {
  const listed = [...page("api.md").matchAll(/^\| `((?:GET|POST|DELETE) \S+)`/gm)];
  expect(listed.map(([, route]) => route).sort()).toEqual(
    server.routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`).sort(),
  );
  expect(FAMILY_EVENTS.filter((name) => !page("api.md").includes(name))).toEqual([]);
});

test("docs/api.md lists every change and plan setting, and its example is a valid request", () => {
  const types = changeSchema.def.options.map((option) => option.shape.type.def.values[0]);
  expect(
    [...types, ...PLAN_SETTINGS].filter((name) => !page("api.md").includes(`\`${name}\``)),
  ).toEqual([]);
  const example = JSON.parse(/```json(.*?)```/s.exec(page("api.md"))[1]);
  expect(syncRequestSchema.parse(example).changes.map(readChange)).toMatchObject([{ ok: true }]);
});

test("docs/hosting.md lists every setting, and no setting that is gone", () => {
  const listed = [...page("hosting.md").matchAll(/^\| `([A-Z_\d]+)`/gm)];
  expect(listed.map(([, name]) => name).sort()).toEqual(Object.keys(settingsSchema.shape).sort());
});
