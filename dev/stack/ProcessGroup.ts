import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';

export const PYTHON_PATH = 'server/.venv/bin/python';

const SHUTDOWN_TIMEOUT_MS = 3000;

/** Runs child processes with labelled output and stops them, and their children, together. */
export class ProcessGroup {
  private readonly children = new Set<ChildProcess>();
  private isStopping = false;

  constructor(private readonly environment: Record<string, string>) {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => this.stop(0));
    }
  }

  /** Resolves when the command succeeds. A failure stops the whole group. */
  run(
    label: string,
    command: string,
    commandArguments: string[],
  ): Promise<void> {
    const child = spawn(command, commandArguments, {
      env: {...process.env, ...this.environment},
      stdio: ['ignore', 'pipe', 'pipe'],
      // The child leads its own process group, so that one signal reaches its descendants.
      detached: true,
    });
    this.children.add(child);
    let lastLine = '';
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        if (line.trim() !== '' && !this.isStopping) {
          lastLine = line;
          console.log(`[${label}] ${line}`);
        }
      });
    }
    return new Promise(resolve => {
      child.on('close', exitCode => {
        this.children.delete(child);
        if (this.isStopping) {
          return;
        }
        if (exitCode === 0) {
          resolve();
        } else {
          console.error(`${label} exited with code ${exitCode}: ${lastLine}`);
          this.stop(1);
        }
      });
    });
  }

  /** `moduleCommand` is what follows `python -m`, separated by spaces. */
  runPython(label: string, moduleCommand: string): Promise<void> {
    return this.run(label, PYTHON_PATH, ['-m', ...moduleCommand.split(' ')]);
  }

  private async stop(exitCode: number): Promise<void> {
    if (this.isStopping) {
      return;
    }
    this.isStopping = true;
    const exits = [...this.children].map(child => once(child, 'close'));
    this.signalChildren('SIGTERM');
    await Promise.race([Promise.all(exits), sleep(SHUTDOWN_TIMEOUT_MS)]);
    this.signalChildren('SIGKILL');
    process.exit(exitCode);
  }

  private signalChildren(signal: NodeJS.Signals): void {
    for (const {pid} of this.children) {
      try {
        process.kill(-Number(pid), signal);
      } catch {
        // The process group has already exited.
      }
    }
  }
}
