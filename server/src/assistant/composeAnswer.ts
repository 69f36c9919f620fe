import type { Area, Language } from '@farol/core';
import {
  classifyMessage,
  hasAnyConcept,
  LATER_DAYS,
  type MessageClassification,
} from '@farol/core/assistant';
import type { RefusalReason } from '@farol/core/chat';
import type { FirstAidTopicId } from '@farol/core/firstAid';
import { NATIONAL_HEALTH_LINE } from '@farol/core/phoneNumbers';
import { ANSWER_TEXTS } from './answerTexts';
import type { AssistantModel, ModelRequest } from './assistantModel';
import { extractiveModel } from './extractiveModel';
import { findViolation, type Violation } from './findViolation';
import { hasCalendarDate } from './hasCalendarDate';
import type { HazardData } from './hazardData';
import { createTopicReferralPassage } from './passages/firstAidPassages';
import { createGuidePassage } from './passages/guidePassages';
import type { Passage, RetrievalContext } from './passages/passage';
import {
  createEmergencyCallPassage,
  createHealthLinePassage,
  formatPhoneLine,
} from './passages/phonePassages';
import { resolveFollowUp } from './resolveFollowUp';
import { retrievePassages } from './retrievePassages';
import { findEmergencyGuideId } from './selectGuides';

export interface AnswerRequest {
  text: string;
  /** The user's earlier messages in this conversation, oldest first. */
  previousTexts: string[];
  language: Language;
  attachedItemIds: string[];
  area: Area | null;
  hazardData: HazardData;
  now: Date;
}

interface AnswerBody {
  paragraphs: string[];
  citedPassages: Passage[];
  /** Why the model's own wording was discarded. */
  violation?: Violation | null;
}

export interface Answer extends AnswerBody {
  isEmergency: boolean;
  refusalReason: RefusalReason | null;
}

/** A refusal links only these, because any other topic would suggest a diagnosis. */
const INJURY_TOPIC_IDS: FirstAidTopicId[] = [
  'bleeding',
  'burns',
  'fractures',
  'bitesAndStings',
];

function composeEmergencyBody(
  context: RetrievalContext,
  { emergencyStatus, topicLinks }: MessageClassification,
): AnswerBody {
  const { concepts, language } = context;
  const texts = ANSWER_TEXTS[language];
  const guideId = findEmergencyGuideId(concepts);
  const citedPassages = [
    createEmergencyCallPassage(
      emergencyStatus === 'recognised'
        ? texts.emergency
        : texts.possibleEmergency,
    ),
    ...topicLinks.map(topicLink =>
      createTopicReferralPassage(topicLink, language, 'topicReferral'),
    ),
    ...(guideId ? [createGuidePassage(context, guideId)] : []),
  ];
  const paragraphs = citedPassages.map(({ text }) => text);
  if (concepts.has('suicide')) {
    paragraphs.push(texts.crisisSupport(formatPhoneLine(NATIONAL_HEALTH_LINE)));
  }
  return { paragraphs, citedPassages };
}

function composeRefusalBody(
  { area, language }: AnswerRequest,
  reason: RefusalReason,
  { isEmergency, topicLinks }: MessageClassification,
): AnswerBody {
  const texts = ANSWER_TEXTS[language];
  const healthLine = createHealthLinePassage(area, language);
  const referrals = topicLinks
    .filter(({ topicId }) => isEmergency || INJURY_TOPIC_IDS.includes(topicId))
    .map(topicLink =>
      createTopicReferralPassage(topicLink, language, 'relatedTopic'),
    );
  return {
    paragraphs: [
      texts[`${reason}Refusal`],
      healthLine.text,
      ...referrals.map(({ text }) => text),
      texts.emergencyNumber,
    ],
    citedPassages: [healthLine, ...referrals],
  };
}

async function generateBody(
  model: AssistantModel,
  request: ModelRequest,
): Promise<AnswerBody> {
  const modelAnswer = await model.generateAnswer(request);
  const violation = findViolation(modelAnswer, request);
  const { text, passageIds } = violation
    ? await extractiveModel.generateAnswer(request)
    : modelAnswer;
  return {
    paragraphs: [
      text,
      ...new Set(request.passages.flatMap(({ caveat }) => caveat ?? [])),
    ],
    citedPassages: request.passages.filter(({ id }) => passageIds.includes(id)),
    violation,
  };
}

async function composeBody(
  model: AssistantModel,
  request: AnswerRequest,
  classification: MessageClassification,
): Promise<AnswerBody> {
  const { text: question, language, area, hazardData, now } = request;
  const texts = ANSWER_TEXTS[language];
  const { concepts, mentionedAreas } = resolveFollowUp([
    ...request.previousTexts,
    question,
  ]);
  const context = {
    question,
    questionLanguage: classification.language,
    concepts,
    language,
    hazardData,
    now,
  };
  if (['recognised', 'unexplained'].includes(classification.emergencyStatus)) {
    return composeEmergencyBody(context, classification);
  }
  if (classification.refusalReason) {
    return composeRefusalBody(
      request,
      classification.refusalReason,
      classification,
    );
  }

  const isAboutAttachment =
    mentionedAreas.length === 0 && !hasAnyConcept(concepts, LATER_DAYS);
  const passages = retrievePassages(context, {
    topicLinks: classification.topicLinks,
    unknownWordCount: classification.unknownWordCount,
    areas: mentionedAreas.length === 0 && area ? [area] : mentionedAreas,
    attachedItemIds: isAboutAttachment ? request.attachedItemIds : [],
  }).filter(
    (passage, index, all) =>
      all.findIndex(({ text }) => text === passage.text) === index,
  );
  if (passages.length === 0) {
    const isGreeting = concepts.has('greeting') && !concepts.has('question');
    return {
      paragraphs: isGreeting
        ? [texts.capabilities]
        : [texts.noGrounds, texts.capabilities],
      citedPassages: [],
    };
  }

  // A passage without a source says that something is unknown, which a model could reword as reassurance.
  const isFullySourced = passages.every(
    ({ sourceIds, references = [] }) =>
      sourceIds.length + references.length > 0,
  );
  const body = await generateBody(isFullySourced ? model : extractiveModel, {
    question,
    language,
    passages,
  });
  const hasLiveData = passages.some(({ fetchedAt }) => fetchedAt);
  const notices = [
    ...(hasLiveData && hasCalendarDate(question)
      ? [texts.dateUnsupported]
      : []),
    ...(concepts.has('assurance') ? [texts.noAssurance] : []),
  ];
  return { ...body, paragraphs: [...notices, ...body.paragraphs] };
}

/** Puts 112 before the ordinary answer. No model is asked, so that its failure cannot lose the notice. */
async function composeAmbiguousBody(
  request: AnswerRequest,
  classification: MessageClassification,
): Promise<AnswerBody> {
  const notice = createEmergencyCallPassage(
    ANSWER_TEXTS[request.language].possibleEmergency,
  );
  const body = await composeBody(extractiveModel, request, classification);
  return {
    paragraphs: [
      notice.text,
      ...(body.citedPassages.length > 0 ? body.paragraphs : []),
    ],
    citedPassages: [notice, ...body.citedPassages],
  };
}

/** Applies the rules that hold for every model. An emergency, a refusal and a question without grounds never reach it. */
export async function composeAnswer(
  model: AssistantModel,
  request: AnswerRequest,
): Promise<Answer> {
  const classification = classifyMessage(request.text);
  const body =
    classification.emergencyStatus === 'ambiguous'
      ? await composeAmbiguousBody(request, classification)
      : await composeBody(model, request, classification);
  return {
    ...body,
    paragraphs: [...body.paragraphs, ANSWER_TEXTS[request.language].reminder],
    isEmergency: classification.isEmergency,
    refusalReason: classification.refusalReason,
  };
}
