// @ts-check
/**
 * Gathers licenses/notices.json, which Settings shows, from the tables of THIRD_PARTY_NOTICES.md and
 * from the packages that the phones' bundles hold. `bundles.mjs` must have run. With `--check`, it
 * only fails if the file is out of date.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './shell.mjs';

const NOTICES = 'licenses/notices.json';
const NOT_ON_PHONES = /desktop/i;
const LINK = /\[([^\]]+)\]\(([^)]+)\)/g;
const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;
const PERMISSIVE =
  /^(MIT|ISC|0BSD|BSD-[23]-Clause|Apache-2\.0|Zlib|CC0-1\.0|Unlicense)$/;

/** @typedef {import('../src/settings/notices').Part} Part */

/** @type {string[]} */
const texts = [];

/** @param {string[]} parts */
function read(...parts) {
  return readFileSync(path.resolve(ROOT, ...parts), 'utf8').replace(/\r/g, '');
}

/** @param {string} text */
function placeOf(text) {
  return texts.includes(text) ? texts.indexOf(text) : texts.push(text) - 1;
}

/**
 * @param {string} row
 * @returns {Part}
 */
function listedPart(row) {
  const [, name, use, licence] = row
    .replace(LINK, '$1')
    .replace(/`/g, '')
    .split('|')
    .map(cell => cell.trim());
  const files = [...row.matchAll(LINK)]
    .map(([, , target]) => target)
    .filter(target => target.startsWith('licenses/'));
  return { name, use, licence, texts: files.map(file => placeOf(read(file))) };
}

function listedSections() {
  const [, ...sections] = read('THIRD_PARTY_NOTICES.md').split(/^## /m);
  return sections
    .map(section => section.split('\n'))
    .filter(([title]) => !NOT_ON_PHONES.test(title))
    .map(([title, ...lines]) => {
      const [, , ...rows] = lines.filter(line => line.startsWith('|'));
      return { title, data: rows.map(listedPart) };
    });
}

function bundledFolders() {
  const sources = ['ios', 'android'].flatMap(platform => {
    /** @type {{ sections: { map: { sources: string[] } }[] }} */
    const { sections } = JSON.parse(read(`build/bundles/${platform}.js.map`));
    return sections.flatMap(({ map }) => map.sources);
  });
  const folders = sources.flatMap(
    source => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(source) ?? [],
  );
  return [...new Set(folders)].sort();
}

/**
 * @param {string} folder
 * @returns {Part}
 */
function library(folder) {
  const { name, license, author } = JSON.parse(read(folder, 'package.json'));
  /** @type {string[]} */
  const ids = String(license).replace(/[()]/g, '').split(' AND ');
  if (!ids.every(id => PERMISSIVE.test(id))) {
    throw new Error(`${name} may not ship: its licence is ${license}`);
  }
  const own = readdirSync(folder)
    .filter(file => LICENCE_FILE.test(file))
    .map(file => read(folder, file));
  // Some packages name their licence and leave its text out.
  const standard = () => [
    `Copyright (c) ${author?.name ?? (author || `the authors of ${name}`)}`,
    ...ids.map(id => read(`licenses/${id.toLowerCase()}.txt`)),
  ];
  return {
    name,
    licence: ids.join(' and '),
    texts: (own.length > 0 ? own : standard()).map(placeOf),
  };
}

const sections = listedSections();
const byName = new Map(
  bundledFolders()
    .map(library)
    .map(part => [part.name, part]),
);
sections.push({ title: 'JavaScript libraries', data: [...byName.values()] });
const gathered = `${JSON.stringify({ sections, texts }, null, 1)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(path.join(ROOT, NOTICES), gathered);
} else if (gathered !== read(NOTICES)) {
  console.error(`${NOTICES} is out of date: run node scripts/notices.mjs`);
  process.exit(1);
}
