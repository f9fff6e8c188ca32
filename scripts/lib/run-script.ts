/** An error in the script's input. It is printed without a stack trace. */
export class InputError extends Error {}

/** Runs a script's entry function and sets the exit code to 1 when it throws. */
export function runScript(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof InputError ? error.message : error);
      process.exitCode = 1;
    });
}
