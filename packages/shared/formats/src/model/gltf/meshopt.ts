import type { Task } from '@basswood/core/tasks';
import { runTask, type ProgressOptions } from '../../progress';
import { rejectDecoderDownload } from './decoder-error';
import type { GltfResources } from './gltf-resources';
import type { Gltf, MeshoptCompression } from './gltf-schema';

type MeshoptDecoder = typeof import('#meshopt-decoder').MeshoptDecoder;

/** The codec's highest ratio. A view that claims more is damaged, and would be slow to fail. */
const MAX_COMPRESSION_RATIO = 1024;

interface CompressedView {
  viewIndex: number;
  compression: MeshoptCompression;
}

function* decodeViews(
  decoder: MeshoptDecoder,
  views: CompressedView[],
  resources: GltfResources,
): Task<void> {
  for (const [index, { viewIndex, compression }] of views.entries()) {
    const { count, byteStride, byteLength, mode, filter } = compression;
    if (count * byteStride > MAX_COMPRESSION_RATIO * byteLength) {
      throw new RangeError(`Buffer view ${viewIndex} cannot hold ${count} elements.`);
    }
    const source = resources.readRange(compression);
    const target = new Uint8Array(count * byteStride);
    decoder.decodeGltfBuffer(target, count, byteStride, source, mode, filter);
    resources.decodedViews.set(viewIndex, target);
    yield (index + 1) / views.length;
  }
}

/** Adds every meshopt-compressed buffer view to `resources.decodedViews`. */
export async function decodeMeshopt(
  gltf: Gltf,
  resources: GltfResources,
  options: ProgressOptions,
): Promise<void> {
  const views = gltf.bufferViews.flatMap(({ extensions }, viewIndex) => {
    const compression = extensions?.KHR_meshopt_compression ?? extensions?.EXT_meshopt_compression;
    return compression ? [{ viewIndex, compression }] : [];
  });
  if (views.length === 0) return;
  const decoderModule = await import('#meshopt-decoder').catch(rejectDecoderDownload);
  await runTask(decodeViews(decoderModule.MeshoptDecoder, views, resources), options);
}
