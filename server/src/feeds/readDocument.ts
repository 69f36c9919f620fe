import { text } from 'node:stream/consumers';
import type { FeedReadContext, FeedReadResult, ParsedFeed } from './feed';
import type { ProviderRequest } from './providerClient';

type DocumentRequest = Pick<
  ProviderRequest,
  'url' | 'maxByteCount' | 'formFields'
>;

/** Reads a whole response as UTF-8 text. */
export async function readDocument(
  { providerClient, signal }: FeedReadContext,
  request: DocumentRequest,
): Promise<string> {
  const response = await providerClient.sendRequest({ ...request, signal });
  return text(response.body);
}

/** Reads and parses a feed that consists of one document, with a conditional request. */
export async function readDocumentIfModified<Data>(
  { providerClient, signal, validators }: FeedReadContext,
  request: DocumentRequest,
  parseBody: (body: string) => ParsedFeed<Data>,
): Promise<FeedReadResult<Data>> {
  const response = await providerClient.sendRequest({
    ...request,
    signal,
    validators,
  });
  if (response.isNotModified) {
    return 'notModified';
  }
  return {
    ...parseBody(await text(response.body)),
    validators: response.validators,
  };
}
