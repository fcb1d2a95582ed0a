import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };

const [outputDirectory = "dist"] = process.argv.slice(2);

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: [
    "src/main.ts",
    "src/invite.ts",
    "src/migrate.ts",
    "src/convert-photo.ts",
  ],
  outdir: outputDirectory,
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // The domain workspace is TypeScript source, which Node cannot import.
  external: Object.keys(manifest.dependencies).filter(
    (name) => name !== "@solewright/domain",
  ),
  logLevel: "info",
});
