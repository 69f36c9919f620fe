import type {
  AssistantModel,
  ModelAnswer,
  ModelRequest,
} from '../src/assistant/assistantModel';

export interface FakeAssistantModel extends AssistantModel {
  requests: ModelRequest[];
  /** While set, every request rejects with it. */
  error: Error | null;
}

/** By default the canned answer is grounded: the first line of the first passage, which it cites. */
export function createFakeAssistantModel(
  cannedAnswer: Partial<ModelAnswer> = {},
): FakeAssistantModel {
  const model: FakeAssistantModel = {
    requests: [],
    error: null,
    async generateAnswer(request) {
      model.requests.push(request);
      if (model.error) {
        throw model.error;
      }
      const { id, text } = request.passages[0]!;
      return { text: text.split('\n')[0]!, passageIds: [id], ...cannedAnswer };
    },
  };
  return model;
}
