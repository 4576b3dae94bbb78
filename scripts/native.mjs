// @ts-check
/** Checks the iOS and Android projects' sources as far as is possible without their SDKs. */
import { existsSync } from 'node:fs';
import { listSources, ROOT, run, runQuietly } from './shell.mjs';

const REACT_NATIVE = 'node_modules/react-native';
const CODEGEN_DIRECTORY = 'build/codegen';
const JAR_DIRECTORY = 'build/jars';
const INCLUDE_DIRECTORIES = [
  `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`,
  `${REACT_NATIVE}/ReactCommon`,
  `${REACT_NATIVE}/ReactCommon/callinvoker`,
  `${REACT_NATIVE}/ReactCommon/jsi`,
  `${REACT_NATIVE}/ReactCommon/react/bridging`,
  `${REACT_NATIVE}/ReactCommon/react/debug`,
  `${REACT_NATIVE}/ReactCommon/react/nativemodule/core`,
  `${REACT_NATIVE}/ReactCommon/react/timing`,
  'test/include',
];
const GROOVY_PARSE_SCRIPT = `
  args.each { path ->
    def unit = org.codehaus.groovy.control.SourceUnit.create(path, new File(path).text)
    unit.parse()
    unit.completePhase()
    unit.convert()
    unit.completePhase()
  }`;

/**
 * Downloads a jar from Maven Central, unless it is cached, and returns its path.
 * @param {string} coordinates `group:artifact:version:jar[:classifier]`
 * @returns {string}
 */
function fetchJar(coordinates) {
  const [, artifact, version, , ...classifier] = coordinates.split(':');
  const jarPath = `${JAR_DIRECTORY}/${[artifact, version, ...classifier].join('-')}.jar`;
  if (!existsSync(jarPath)) {
    runQuietly([
      'mvn',
      '--batch-mode',
      '--strict-checksums',
      'dependency:copy',
      `-Dartifact=${coordinates}`,
      `-DoutputDirectory=${JAR_DIRECTORY}`,
    ]);
  }
  return jarPath;
}

/** @returns {void} */
function runCodegen() {
  runQuietly([
    'node',
    `${REACT_NATIVE}/scripts/generate-codegen-artifacts.js`,
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
}

/** @returns {void} */
function typeCheckTurboModule() {
  run([
    'clang++-19',
    '-std=c++20',
    '-stdlib=libc++',
    '-fsyntax-only',
    '-Wall',
    '-Werror',
    // React Native's debug assertions include glog.
    '-DNDEBUG',
    '-Iengine',
    ...INCLUDE_DIRECTORIES.flatMap(directory => ['-isystem', directory]),
    ...listSources('engine/bindings/turbo/*.cpp'),
  ]);
}

/** @returns {void} */
function parseProjectFiles() {
  run([
    'build/python/bin/python',
    'scripts/parse_native.py',
    ...listSources('*.swift', '*.podspec', 'ios/Podfile', 'Gemfile'),
    ...listSources('*.plist', '*.xcprivacy', '*.xcscheme'),
    ...listSources('ios/*.json', 'android/*.xml'),
  ]);
}

/** @returns {void} */
function parseGradleFiles() {
  const groovy = fetchJar('org.apache.groovy:groovy:4.0.29:jar');
  run([
    'java',
    '-jar',
    groovy,
    '-e',
    GROOVY_PARSE_SCRIPT,
    ...listSources('*.gradle'),
  ]);
}

/** @returns {void} */
function lintKotlin() {
  const ktlint = fetchJar('com.pinterest.ktlint:ktlint-cli:1.8.0:jar:all');
  run(['java', '-jar', ktlint, ...listSources('*.kt')]);
}

process.chdir(ROOT);
runCodegen();
typeCheckTurboModule();
parseProjectFiles();
parseGradleFiles();
lintKotlin();
