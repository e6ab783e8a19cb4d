import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

import { DATABASE_URL, ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment';

interface CommandOptions extends Pick<SpawnSyncOptions, 'cwd' | 'stdio'> {
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

/** Runs a program to its end and returns its piped output. Throws unless it exits with 0. */
export function runCommand(
  program: string,
  args: string[],
  options: CommandOptions = {},
): string {
  const result = spawnSync(program, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    maxBuffer: Infinity,
    ...options,
    env: { ...process.env, DATABASE_URL, ...options.env },
  });

  if (result.status !== 0) {
    const reason = result.error ?? `status ${result.status ?? result.signal}`;

    throw new Error(`"${program} ${args.join(' ')}" failed: ${reason}`);
  }

  return result.stdout?.toString() ?? '';
}

/** Runs cargo in `server/`, the only directory where it reads `.cargo/config.toml`. */
export function runCargo(args: string[], options?: CommandOptions): string {
  return runCommand('cargo', args, { cwd: SERVER_DIRECTORY, ...options });
}

/** Runs a script's main function, and reports its failure without a stack trace. */
export function runScript(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
