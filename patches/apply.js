// Runs after every install. A server-only install has neither the phone's libraries nor the tool.
const {execSync} = require('node:child_process');
const {existsSync} = require('node:fs');

if (existsSync('node_modules/patch-package')) {
  execSync('patch-package --error-on-fail', {stdio: 'inherit'});
}
