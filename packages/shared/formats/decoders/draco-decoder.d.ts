import type { DecoderModule } from 'draco3d';

export default function createDecoderModule(): Promise<DecoderModule>;
