import { existsSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGE_CODES, LANGUAGES } from '@saanjh/contracts/languages';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  DEFAULT_ICON_THEME_ID,
  getAndroidAliasName,
  getAndroidIconName,
  getIosIconName,
} from '../src/platform/native/appIconNames';
import { FONT_FILES, type FontName } from '../src/theme/fonts';
import themes from '../src/theme/themes.json';
import { FRONTEND_DIRECTORY, readProjectFile } from './projectFiles.mjs';

const infoPlist = readProjectFile('ios/Saanjh/Info.plist');
const xcodeProject = readProjectFile('ios/Saanjh.xcodeproj/project.pbxproj');
const androidManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

function readAndroidResource(resourcePath: string): string {
  return readProjectFile(`android/app/src/main/res/${resourcePath}.xml`);
}

describe.each(themes)('the icon of $id', ({ id: themeId, gradient }) => {
  const iosIconName = getIosIconName(themeId);
  const androidIconName = getAndroidIconName(themeId);

  it('is an opaque 1024 px image in the iOS asset catalog', async () => {
    const iconPath = path.join(
      FRONTEND_DIRECTORY,
      `ios/Saanjh/Images.xcassets/${iosIconName}.appiconset/icon.png`,
    );

    expect(await sharp(iconPath).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  it('is compiled in both Xcode configurations', () => {
    const compiledNames = findCaptures(xcodeProject, /APPICON_NAMES? = "?([^";]+)/g).flatMap((names) =>
      names.split(' '),
    );

    expect(compiledNames.filter((name) => name === iosIconName)).toHaveLength(2);
  });

  it('has a monochrome layer on Android', () => {
    expect(readAndroidResource(`mipmap-anydpi/${androidIconName}`)).toContain('<monochrome');
  });

  it("has the theme's current gradient on Android", () => {
    const background = readAndroidResource(`drawable/${androidIconName}_background`);

    expect(findCaptures(background, /android:color="(.+?)"/g)).toEqual(gradient);
  });

  it('has an activity alias, enabled only for the default icon', () => {
    const alias = findCaptures(androidManifest, /<activity-alias([^>]+)>/g).find((attributes) =>
      attributes.includes(`"${getAndroidAliasName(themeId)}"`),
    );

    expect(alias).toContain(`android:icon="@mipmap/${androidIconName}"`);
    expect(alias).toContain(`android:enabled="${themeId === DEFAULT_ICON_THEME_ID}"`);
  });
});

describe('fonts', () => {
  const families = themes.flatMap(({ fonts }) => [fonts.display, fonts.body]) as FontName[];
  const fontNames = [...new Set(families.flatMap((family) => Object.values(FONT_FILES[family])))].sort();

  it.each(fontNames)('has a file for %s', (fontName) => {
    expect(existsSync(path.join(FRONTEND_DIRECTORY, `src/assets/fonts/${fontName}.ttf`))).toBe(true);
  });

  it('registers exactly the fonts of the themes on iOS', () => {
    expect(findCaptures(infoPlist, /<string>fonts\/(.+)\.ttf</g).sort()).toEqual(fontNames);
  });

  it('copies the font directory into the iOS app', () => {
    expect(xcodeProject).toContain('path = ../src/assets/fonts;');
    expect(xcodeProject).toContain('/* fonts in Resources */,');
  });

  it('copies the font directory into the Android app', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain('assets.srcDir("../../src/assets")');
  });
});

describe.each(LANGUAGE_CODES)('the iOS permission prompts in %s', (language) => {
  const stringsPath = `Saanjh/${language}.lproj/InfoPlist.strings`;
  const strings = readProjectFile(`ios/${stringsPath}`);

  it('cover every usage description', () => {
    expect(findCaptures(strings, /^"(\w+)"/gm)).toEqual(
      findCaptures(infoPlist, /<key>(\w+UsageDescription)</g),
    );
  });

  it("are in the language's script", () => {
    const scriptPattern = new RegExp(`\\p{Script=${LANGUAGES[language].script}}`, 'u');

    expect(findCaptures(strings, /= "(.+)";$/gm).filter((prompt) => !scriptPattern.test(prompt))).toEqual([]);
  });

  it("spell the app's name as the locale file does", () => {
    const { appName } = JSON.parse(readProjectFile(`src/i18n/locales/${language}.json`)).common;

    expect(findCaptures(strings, /= "(.+)";$/gm).filter((prompt) => !prompt.includes(appName))).toEqual([]);
  });

  it('are in the Xcode project', () => {
    expect(xcodeProject).toContain(`path = ${stringsPath};`);
  });
});
