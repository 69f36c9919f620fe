import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { BoundaryTopology } from '@farol/core/boundaries';
import type { TopologyWorkerRequest } from './topologyWorker';

/** Parses and simplifies DGT's pages on a worker thread, since each would block the event loop for about a second. */
export class TopologyBuilder {
  private readonly worker = new Worker(require.resolve('./topologyWorker'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
    // Far more than a page needs. Under the default limit, V8 lets much more garbage accumulate.
    resourceLimits: {
      maxOldGenerationSizeMb: 512,
      maxYoungGenerationSizeMb: 8,
    },
  });
  private workerError: unknown;

  constructor(private readonly signal: AbortSignal) {
    // The worker can fail between requests, and an `error` event without a listener would end the process.
    this.worker.on('error', error => {
      this.workerError = error;
    });
  }

  /** Resolves to the query string of the next page, or to null after the last. */
  addPage(body: string): Promise<string | null> {
    return this.sendRequest({ type: 'addPage', body });
  }

  buildTopology(): Promise<BoundaryTopology> {
    return this.sendRequest({ type: 'buildTopology' });
  }

  async close(): Promise<void> {
    await this.worker.terminate();
  }

  private async sendRequest<Result>(
    request: TopologyWorkerRequest,
  ): Promise<Result> {
    if (this.workerError) {
      throw this.workerError;
    }
    this.worker.postMessage(request);
    const [result] = await once(this.worker, 'message', {
      signal: this.signal,
    });
    return result;
  }
}
