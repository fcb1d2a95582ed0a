import path from "node:path";
import { WORKSPACE_DIRECTORY } from "./phone-project";

const FORBIDDEN_DIRECTORIES = [
  "dev",
  "app/web",
  "app/src/platform/browser",
  "node_modules/react-native-web",
].map((directory) => path.join(WORKSPACE_DIRECTORY, directory, path.sep));

/** The absolute `sourcePaths` that a phone release bundle must not contain. */
export function findForbiddenSources(sourcePaths: readonly string[]): string[] {
  return sourcePaths.filter((sourcePath) =>
    FORBIDDEN_DIRECTORIES.some((directory) => sourcePath.startsWith(directory)),
  );
}
