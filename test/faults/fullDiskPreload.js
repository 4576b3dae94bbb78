/* eslint-env node */
/**
 * Preloaded into `linnet` with --require. Links the file that FULL_FILE names, below the command's
 * working directory, to /dev/full, so that writing it fails with a real ENOSPC.
 */
const fs = require('node:fs');
const path = require('node:path');

const { mkdtempSync } = fs;

fs.mkdtempSync = prefix => {
  const workingDirectory = mkdtempSync(prefix);
  const name = process.env.FULL_FILE.replace('PID', process.pid);
  const file = path.join(workingDirectory, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.symlinkSync('/dev/full', file);
  return workingDirectory;
};
