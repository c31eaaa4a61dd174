import { MODEL_NAMES, type OnnxRuntime } from '@miyar/id-ocr';
import { Asset } from 'expo-asset';
import wasmModule from 'onnxruntime-web/ort-wasm-simd-threaded.wasm';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { getModelAsset } from '@/device/ocrModels';

const PREFETCH_DELAY_MS = 1500;
const FRAME_DURATION_MS = 16;

const wasmAsset = Asset.fromModule(wasmModule);
const blobsByUri = new Map<string, Blob>();

async function fetchAsset({ uri }: Asset): Promise<Blob> {
  const blob = blobsByUri.get(uri) ?? (await (await fetch(uri)).blob());
  blobsByUri.set(uri, blob);
  return blob;
}

/** A phone has these files in its bundle. Fetching them early lets the preview read a card offline too. */
export function prefetchOnnxAssets(): void {
  const assets = [wasmAsset, ...MODEL_NAMES.map(getModelAsset)];
  setTimeout(() => void Promise.allSettled(assets.map(fetchAsset)), PREFETCH_DELAY_MS);
}

export async function loadOnnxRuntime(): Promise<OnnxRuntime> {
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary ??= await (await fetchAsset(wasmAsset)).arrayBuffer();
  return {
    Tensor,
    async createSession(modelName) {
      const model = await fetchAsset(getModelAsset(modelName));
      const session = await InferenceSession.create(await model.arrayBuffer());
      return {
        release: () => session.release(),
        async run(inputs) {
          const startTime = performance.now();
          const outputs = await session.run(inputs);
          // WebAssembly runs on the UI thread, so a slow model yields to the event loop.
          if (performance.now() - startTime > FRAME_DURATION_MS) {
            await new Promise((resolve) => setTimeout(resolve));
          }
          return outputs;
        },
      };
    },
  };
}
