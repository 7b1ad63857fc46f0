const {transformSync} = require('esbuild');

const ES_MODULE = /(^|[;}])\s*(import|export)[\s{*]/m;

// Tests that need no React Native skip Babel, which is many times slower.
module.exports = {
  process(code, sourcefile) {
    if (sourcefile.endsWith('.js') && !ES_MODULE.test(code)) return {code};
    return transformSync(code, {
      sourcefile,
      loader: sourcefile.match(/tsx?$/)?.[0] ?? 'js',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      sourcemap: true,
      supported: {'dynamic-import': false},
    });
  },
};
