// JavaScript, because Expo compiles a plugin's own file and nothing that it imports.
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const links = require('../constants/links.json');

/**
 * A file from `plugins/native`, with the app's links and package name filled in.
 * @param {string} name
 */
const nativeSource = (name, androidPackage = '') =>
  readFileSync(path.join(__dirname, 'native', name), 'utf8')
    .replaceAll('{{capture}}', links.capture)
    .replaceAll('{{health}}', `${links.scheme}://health`)
    .replaceAll('{{opened}}', links.opened)
    .replaceAll('{{package}}', androidPackage);

/**
 * Copies Kotlin beside the main activity, and XML into the resources.
 * @type {import('expo/config-plugins').ConfigPlugin<string[]>}
 */
const withAndroidFiles = (config, names) =>
  withDangerousMod(config, [
    'android',
    (project) => {
      const androidPackage = project.android?.package ?? '';
      for (const name of names) {
        const place = name.endsWith('.kt') ? ['java', ...androidPackage.split('.')] : ['res', 'xml'];
        const folder = path.join(project.modRequest.platformProjectRoot, 'app/src/main', ...place);
        mkdirSync(folder, { recursive: true });
        writeFileSync(path.join(folder, name), nativeSource(name, androidPackage));
      }
      return project;
    },
  ]);

module.exports = { nativeSource, withAndroidFiles };
