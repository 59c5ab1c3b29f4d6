import {
  AndroidConfig,
  IOSConfig,
  withPlugins,
  withStringsXml,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../domain/language';
import {
  androidStrings,
  inEachLanguage,
  infoPlistStrings,
  siriPhrases,
  stringCatalog,
} from './systemStrings';

/** That folder is in the app, the watch app and the complication, but not in the widgets. */
const CATALOG_PATH = 'targets/_shared/Localizable.xcstrings';
const WIDGET_TARGET = 'ExpoWidgetsTarget';

const withStringCatalog: ConfigPlugin = (config) =>
  withXcodeProject(config, (xcode) => {
    writeFileSync(join(xcode.modRequest.projectRoot, CATALOG_PATH), stringCatalog());
    const project = xcode.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    const { mainGroup } = project.getFirstProject().firstProject;
    // Without its type, Xcode would copy the catalog instead of compiling it.
    const file = project.addFile(`../${CATALOG_PATH}`, mainGroup, {
      lastKnownFileType: 'text.json.xcstrings',
    });
    Object.assign(file, { uuid: project.generateUuid(), target: targetUuid });
    project.addToPbxBuildFileSection(file);
    project.addToPbxResourcesBuildPhase(file);
    return xcode;
  });

const withSiriPhrases: ConfigPlugin = (config) =>
  withXcodeProject(config, (xcode) => {
    const { platformProjectRoot, projectName } = xcode.modRequest;
    for (const language of LANGUAGES) {
      const groupName = `${projectName}/Supporting/${language}.lproj`;
      mkdirSync(join(platformProjectRoot, groupName), { recursive: true });
      writeFileSync(
        join(platformProjectRoot, groupName, 'AppShortcuts.strings'),
        siriPhrases(language),
      );
      IOSConfig.XcodeUtils.ensureGroupRecursively(xcode.modResults, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project: xcode.modResults,
        groupName,
        filepath: `${language}.lproj/AppShortcuts.strings`,
        isBuildFile: true,
      });
      xcode.modResults.addKnownRegion(language);
    }
    return xcode;
  });

/** What a phone set to a seventh language shows. */
const withAndroidDefaults: ConfigPlugin = (config) =>
  withStringsXml(config, (strings) => {
    const items = Object.entries(androidStrings('en')).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    strings.modResults = AndroidConfig.Strings.setStringItem(items, strings.modResults);
    return strings;
  });

/** Puts each language's system.ts where iOS, watchOS and Android look for an app's words. */
const withSystemStrings: ConfigPlugin = (config) => {
  config.locales = inEachLanguage((language) => ({
    ios: infoPlistStrings(language),
    android: androidStrings(language),
  }));
  return withPlugins(config, [withStringCatalog, withSiriPhrases, withAndroidDefaults]);
};

export default withSystemStrings;
