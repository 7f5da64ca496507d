import { execFileSync } from 'node:child_process';

/** Runs an installed command-line tool and returns its standard output. */
export function runTool(command: string, workingDirectory = '.'): string {
  return execFileSync('npx', ['--no', '--', ...command.split(' ')], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
