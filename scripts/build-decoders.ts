// Phones have no WebAssembly, and the web app's content security policy forbids it. Draco and meshoptimizer both
// publish a plain JavaScript decoder, but as a script to copy, not as a module. This writes each as an ES module.
import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

const OUTPUT_DIRECTORY = new URL('../packages/shared/formats/dist/', import.meta.url);

const SOURCE_URLS = {
  'draco-decoder.js': new URL(import.meta.resolve('three/addons/libs/draco/gltf/draco_decoder.js')),
  'meshopt-decoder.js': new URL('meshopt_decoder_reference.js', import.meta.resolve('meshoptimizer')),
};

for (const [fileName, sourceUrl] of Object.entries(SOURCE_URLS)) {
  await build({
    stdin: { contents: await readFile(sourceUrl, 'utf8') },
    outfile: fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)),
    format: 'esm',
    minify: true,
    // Disables Draco's branch for Node, whose `require('fs')` fails the iOS and Android bundles.
    define: { process: 'undefined', require: 'undefined' },
  });
}
