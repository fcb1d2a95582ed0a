import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { textStyles } from "../../../theme/tokens";

const APP_DIRECTORY = path.join(__dirname, "../../../..");
const FONT_FAMILIES = new Set(
  Object.values(textStyles).map(({ fontFamily }) => fontFamily),
);

describe.each([...FONT_FAMILIES])("the theme's font %s", (fontFamily) => {
  const assetPath = `fonts/${fontFamily}.ttf`;

  it("has the file that Android looks up by name", () => {
    expect(existsSync(path.join(APP_DIRECTORY, "assets", assetPath))).toBe(
      true,
    );
  });

  it("is registered with iOS", () => {
    const plistPath = path.join(APP_DIRECTORY, "ios/Solewright/Info.plist");

    expect(readFileSync(plistPath, "utf8")).toContain(
      `<string>${assetPath}</string>`,
    );
  });
});
