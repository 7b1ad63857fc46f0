const {transformSync} = require('esbuild');

const ES_MODULE = /(^|[;}])\s*(import|export)[\s{*]/m;

// Code that needs no Babel plugin skips Babel, which is many times slower.
module.exports = {
  process(code, sourcefile, {transformerConfig: {define}}) {
    const isReady =
      !define && sourcefile.endsWith('.js') && !ES_MODULE.test(code);
    if (isReady) return {code};
    return transformSync(code, {
      sourcefile,
      define,
      loader: sourcefile.match(/tsx?$/)?.[0] ?? 'jsx',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      sourcemap: true,
      supported: {'dynamic-import': false},
    });
  },
};
