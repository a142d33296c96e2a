// Fails when an exported phone bundle contains development, test or benchmark code.
const assert = require('node:assert');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const exportDirectory = process.argv[2];

for (const operatingSystem of ['android', 'ios']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', operatingSystem);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'));

  // Confirms the path format that the next assertion depends on.
  assert(sources.includes('/app/App.tsx'), `${operatingSystem}: /app/App.tsx is not in the bundle`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source));
  assert.deepEqual(forbiddenSources, [], `${operatingSystem}: the bundle has non-production code`);
  console.log(`${operatingSystem}: ${sources.length} modules, all production code`);
}
