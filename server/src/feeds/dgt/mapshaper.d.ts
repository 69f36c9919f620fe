declare module 'mapshaper' {
  /** Runs a mapshaper command line on in-memory files, and resolves to the output files by name. */
  export function applyCommands(
    commands: string,
    inputFiles: Record<string, unknown>,
  ): Promise<Record<string, string | Uint8Array>>;
}
