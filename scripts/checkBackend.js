// Stops `npm run dev` and `npm test` with one line when the server's tools are missing.
const { existsSync } = require('node:fs');
const which = require('which');

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (!which.sync('pdm', { nothrow: true })) {
  exitWithMessage('PDM is missing: install it, then run `pdm sync -p backend`.');
}
if (!existsSync('backend/.venv')) {
  exitWithMessage("The server's packages are missing: run `pdm sync -p backend`.");
}
