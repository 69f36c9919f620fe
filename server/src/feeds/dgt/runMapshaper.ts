/// <reference path="./mapshaper.d.ts" />
import { applyCommands } from 'mapshaper';

/** Runs `commands`, which read `inputFiles` by name and must write `output.json`, and parses that file. */
export async function runMapshaper<Output>(
  commands: string[],
  inputFiles: Record<string, unknown>,
): Promise<Output> {
  const outputFiles = await applyCommands(commands.join(' '), inputFiles);
  return JSON.parse(String(outputFiles['output.json']));
}
