/** A failure that the operator can correct. Commands print `message` alone, without a stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

/** Runs a command's entry point and exits with code 1 if it fails. */
export async function runMain(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
