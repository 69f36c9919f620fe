import type { ChatResponse } from '@farol/core/chat';
import type { Answer } from '../assistant/composeAnswer';
import type { Passage } from '../assistant/passages/passage';

function getFetchTimes(passages: Passage[]): ChatResponse['fetchTimes'] {
  const fetchTimes: ChatResponse['fetchTimes'] = {};
  for (const { sourceIds, fetchedAt } of passages) {
    for (const sourceId of sourceIds) {
      if (fetchedAt && fetchedAt <= (fetchTimes[sourceId] ?? fetchedAt)) {
        fetchTimes[sourceId] = fetchedAt;
      }
    }
  }
  return fetchTimes;
}

export function buildChatResponse({
  paragraphs,
  citedPassages,
  isEmergency,
  refusalReason,
}: Answer): ChatResponse {
  const links = citedPassages.flatMap(({ link }) => link ?? []);
  const typesByPublisher = new Map(
    citedPassages
      .flatMap(({ references = [] }) => references)
      .map(({ publisher, type }) => [publisher, type]),
  );
  return {
    answer: paragraphs.join('\n\n'),
    sourceIds: [
      ...new Set(citedPassages.flatMap(({ sourceIds }) => sourceIds)),
    ],
    emergency: isEmergency,
    refusalReason,
    topicIds: links.flatMap(link =>
      link.type === 'topic' ? link.topicId : [],
    ),
    fetchTimes: getFetchTimes(citedPassages),
    references: Array.from(typesByPublisher, ([publisher, type]) => ({
      publisher,
      type,
    })),
    links,
  };
}
