import { emailSchema } from "@solewright/domain";
import { systemClock } from "./context";
import { migrateDatabase } from "./db/migrate";
import { createPool } from "./db/pool";
import { exitWithError } from "./exit-with-error";
import { createLogger } from "./logger";
import { readSettings } from "./settings/read-settings";
import { inviteLabMember } from "./teams/invitation-service";
import { formatUtcDate } from "./web/format-date";

function parseEmailArgument(commandArguments: readonly string[]): string {
  const email = emailSchema.cast(commandArguments.join(" "));
  if (!email || !emailSchema.isValidSync(email)) {
    throw new Error(
      "Expected one e-mail address: npm run invite -- name@example.com",
    );
  }
  return email;
}

async function runInvite(): Promise<void> {
  const email = parseEmailArgument(process.argv.slice(2));
  const { databaseUrl, server } = readSettings(process.env);
  const logger = createLogger("warn");
  await migrateDatabase(databaseUrl, logger);

  const pool = createPool(databaseUrl, logger);
  const { expiresAt } = await inviteLabMember(
    { pool, clock: systemClock },
    email,
  );
  await pool.end();
  console.log(`Invited ${email} to the lab until ${formatUtcDate(expiresAt)}.`);
  console.log(
    `The running server mails them. They sign in at ${server.publicUrl} and choose the invitation.`,
  );
}

await runInvite().catch((error: Error) =>
  exitWithError("Nobody was invited", error),
);
