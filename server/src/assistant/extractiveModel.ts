import type { AssistantModel } from './assistantModel';

/** The default model. It quotes the retrieved passages, so it needs nothing installed and cannot invent anything. */
export const extractiveModel: AssistantModel = {
  generateAnswer: async ({ passages }) => ({
    text: passages.map(passage => passage.text).join('\n\n'),
    passageIds: passages.map(passage => passage.id),
  }),
};
