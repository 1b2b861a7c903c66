import { readdirSync, readFileSync } from 'node:fs';
import appConfig from '../../../app.json';
import { describePlatform } from './describePlatform';

const { version } = appConfig.expo;

const readText = path => readFileSync(path, 'utf8');

describePlatform('android', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');

  test('versionName equals the version in app.json', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
  });

  test.each(['com.whatsapp', 'com.whatsapp.w4b'])(
    'the manifest makes %s visible to fileSharer',
    packageName => {
      expect(manifest).toContain(`<package android:name="${packageName}" />`);
    },
  );
});

describePlatform('ios', () => {
  const project = readText('ios/Ponthuli.xcodeproj/project.pbxproj');
  const infoPlist = readText('ios/Ponthuli/Info.plist');
  const fontFileNames = readdirSync('src/assets/fonts').filter(fileName =>
    fileName.endsWith('.ttf'),
  );

  test('MARKETING_VERSION equals the version in app.json', () => {
    expect(project).toContain(`MARKETING_VERSION = ${version};`);
  });

  test.each(fontFileNames)('the project bundles the font %s', fileName => {
    expect(project).toContain(`${fileName} in Resources`);
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
  });

  test.each(infoPlist.match(/NS\w+UsageDescription/g))(
    '%s has a Tamil text',
    key => {
      expect(readText('ios/Ponthuli/ta.lproj/InfoPlist.strings')).toContain(
        key,
      );
    },
  );
});
