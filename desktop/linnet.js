#!/usr/bin/env node
/* eslint-env node */
const { execFileSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const bundle = path.join(__dirname, '../dist/linnet.js');

// An installed package holds sources only, and is compiled for its machine on first use.
if (!existsSync(bundle)) {
  execFileSync(
    process.execPath,
    [path.join(__dirname, '../scripts/compile.mjs')],
    { stdio: 'inherit' },
  );
}
require(bundle);
