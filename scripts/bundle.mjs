// Builds the release bundle of each platform as Gradle and Xcode do, then checks its contents.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const MAX_BYTECODE_BYTES = 6_000_000;
// A font in the bundle is a second copy of one that the native build embeds.
const FORBIDDEN_SOURCE = /^(dev|test|e2e|benchmarks)\/|node_modules\/react-native-web\/|\.ttf$/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);

function resolvePackageFile(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function buildBundle(platform, bundlePath, sourceMapPath) {
  execFileSync(
    process.execPath,
    [
      resolvePackageFile('react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--reset-cache',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, TSELA_API_URL: process.env.TSELA_API_URL ?? 'https://api.example.com'},
      stdio: 'inherit',
    },
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  execFileSync(
    resolvePackageFile('hermes-compiler', `hermesc/${HERMESC_PATHS[process.platform]}`),
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

/** Returns paths relative to the project. Metro writes an index map with one section per module. */
function readSourcePaths(sourceMapPath) {
  return JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sections.flatMap(section => section.map.sources)
    .map(source => path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source)))
    .map(source => source.replaceAll(path.sep, '/'));
}

function findViolations(sourcePaths, bytecodeBytes) {
  const violations = sourcePaths
    .filter(source => FORBIDDEN_SOURCE.test(source))
    .map(source => `the bundle must not contain ${source}`);
  if (!sourcePaths.includes('index.js')) {
    violations.push('the source map does not list index.js, so its paths cannot be checked');
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`bytecode size (${bytecodeBytes} bytes) exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
  return violations;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  buildBundle(platform, bundlePath, sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const sourcePaths = readSourcePaths(sourceMapPath);
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode`,
  );
  for (const violation of findViolations(sourcePaths, bytecodeBytes)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
