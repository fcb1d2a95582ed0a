import { queryServer } from "./database-server";

const INVALID_AUTHORIZATION = "28000";

const URL_ADVICE = `To use another server or role:
  export DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432`;

function getConnectionAdvice({ code, message }: NodeJS.ErrnoException): string {
  if (/password/i.test(message))
    return "Put the role's password in DATABASE_URL.";
  if (/URL/.test(message))
    return "Correct DATABASE_URL, or unset it to use the local server.";
  if (/SSL|certificate/.test(message)) {
    return "Add ?sslrootcert=FILE to DATABASE_URL, or ?sslmode=disable for a server without TLS.";
  }
  if (code === INVALID_AUTHORIZATION) {
    return `Create a role for yourself:
  sudo -u postgres createuser --createdb "$USER"`;
  }
  return `Install PostgreSQL and start it:
  sudo service postgresql start    (Debian, Ubuntu)
  brew services start postgresql   (macOS)`;
}

async function findDatabaseProblem(): Promise<string | undefined> {
  try {
    const { rows } = await queryServer(
      "SELECT rolname FROM pg_roles WHERE rolname = current_user AND NOT (rolcreatedb OR rolsuper)",
    );
    if (rows.length === 0) return undefined;
    const [{ rolname }] = rows as { rolname: string }[];
    return `The PostgreSQL role "${rolname}" may not create databases. Allow it:
  sudo -u postgres psql -c 'ALTER ROLE "${rolname}" CREATEDB'`;
  } catch (caught) {
    const error = caught as NodeJS.ErrnoException;
    return `Cannot connect to PostgreSQL: ${error.message || error.code}\n${getConnectionAdvice(error)}`;
  }
}

/**
 * Ends the process with advice unless PostgreSQL lets us create databases. It
 * does not throw, because test runners print a stack trace for a failed setup.
 */
export default async function checkDatabase(): Promise<void> {
  const problem = await findDatabaseProblem();
  if (problem === undefined) return;
  console.error(`\n${problem}\n${URL_ADVICE}\n`);
  process.exit(1);
}
