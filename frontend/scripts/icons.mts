// Generates the app icons and the splash assets from icons/mark.svg and the themes.
import { writeAndroidAssets } from './icons/androidAssets.mjs';
import { writeIosAssets } from './icons/iosAssets.mjs';

writeAndroidAssets();
await writeIosAssets();
