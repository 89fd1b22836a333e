// Fails if an exported bundle contains a development module or exceeds the size limit.
import { readdirSync, readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_MODULE =
  /^\/?(dev|tests|e2e|bench)\/|node_modules\/(sql\.js|react-native-web|idb-keyval)\//;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bytecodeName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bytecodeName === undefined) throw new Error(`${directory} has no Hermes bytecode`);

  const { sources } = JSON.parse(readFileSync(`${directory}/${bytecodeName}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.some((source) => /^\/?src\/device\//.test(source)))
    throw new Error(`The ${platform} source map does not list src/device`);
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);

  const { size } = statSync(`${directory}/${bytecodeName}`);
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`The ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules, none from dev/`,
  );
}
