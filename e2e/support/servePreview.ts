import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Builds the browser preview once, serves it and sets PREVIEW_URL. Returns the teardown. */
export default async function servePreview(): Promise<() => Promise<void>> {
  const vite = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'farol-preview-'));
  const config = {
    root: path.join(__dirname, '../../dev/preview'),
    logLevel: 'error',
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false,
    },
    preview: { host: '127.0.0.1', port: 0 },
  } as const;
  await vite.build(config);
  const server = await vite.preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
