import { writeFile } from "node:fs/promises";
import { format, resolveConfig } from "prettier";
import { launchTestServer } from "../test/support/harness";
import { describeApi, OPEN_API_FILE } from "./openApi";

const server = await launchTestServer();
await server.close();
const options = { ...(await resolveConfig(OPEN_API_FILE)), parser: "json" };
await writeFile(OPEN_API_FILE, await format(JSON.stringify(describeApi(server.routes)), options));
