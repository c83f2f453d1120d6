#!/usr/bin/env node
import { runCommandLine } from "./lib/commandLine";

await runCommandLine();
