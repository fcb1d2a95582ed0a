/** A problem that the developer can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

export interface RunningCommand {
  readonly url: string;
  readonly close: () => Promise<void>;
}

/** Starts a command, prints its address and stops it on Ctrl-C. */
export async function runCommand(
  startCommand: () => Promise<RunningCommand>,
): Promise<void> {
  const { url, close } = await startCommand().catch((error: unknown) => {
    console.error(
      error instanceof StartupError ? `\n${error.message}\n` : error,
    );
    process.exit(1);
  });

  // npm and tsx each forward the terminal's signal, so it can arrive more than once.
  const stopRequested = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  console.log(`
  Solewright is running at ${url}/app/

  The bar above the app signs you in as the clinic, the patient or the lab,
  and shows the sign-in code for any other address. Ctrl-C stops it.
`);

  await stopRequested;
  await close();
  process.exit(0);
}
