import { UNDECODABLE_EXIT_CODE } from "./media/conversion-process";
import { convertPhoto } from "./media/images";

// The entry of a conversion process: node convert-photo.js PATH > photo.jpg

const jpeg = await convertPhoto(process.argv[2]);
if (jpeg) process.stdout.write(jpeg);
else process.exitCode = UNDECODABLE_EXIT_CODE;
