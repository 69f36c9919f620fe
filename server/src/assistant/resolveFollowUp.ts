import type { Area } from '@farol/core';
import {
  extractConcepts,
  hasAnyConcept,
  LATER_DAYS,
  type Concept,
} from '@farol/core/assistant';
import { findMentionedAreas } from './findMentionedAreas';
import { listMentionedGuideIds } from './selectGuides';
import { listSubjects, MIN_UNKNOWN_SUBJECT_WORD_COUNT } from './subjects';

interface ResolvedQuestion {
  concepts: ReadonlySet<Concept>;
  mentionedAreas: Area[];
}

const MAX_FOLLOW_UP_WORD_COUNT = 12;
/** The concepts that select live data, which differs by day and area. */
const INHERITED_CONCEPTS: Concept[] = [
  'warning',
  'weather',
  'fire',
  'fireRisk',
  'fireUse',
  'barbecue',
  'earthquake',
];
const DAYS: Concept[] = ['today', ...LATER_DAYS];

/**
 * Completes the last of `texts` from those before it. "And tomorrow?" keeps the subject and the area,
 * and "What about Faro?" keeps the subject and the day. With no earlier subject, both are about the weather.
 */
export function resolveFollowUp(texts: string[]): ResolvedQuestion {
  const text = texts.at(-1) ?? '';
  const { concepts, unknownWordCount } = extractConcepts(text);
  const mentionedAreas = findMentionedAreas(text);
  const asksAboutLaterDay =
    hasAnyConcept(concepts, LATER_DAYS) &&
    unknownWordCount < MIN_UNKNOWN_SUBJECT_WORD_COUNT;
  const isFollowUp =
    (asksAboutLaterDay || mentionedAreas.length > 0) &&
    text.split(/\s+/).length <= MAX_FOLLOW_UP_WORD_COUNT &&
    !concepts.has('offTopic') &&
    listSubjects(concepts).length === 0 &&
    listMentionedGuideIds(concepts).length === 0;
  if (!isFollowUp) {
    return { concepts, mentionedAreas };
  }

  const previous = resolveFollowUp(texts.slice(0, -1));
  const inheritedConcepts = INHERITED_CONCEPTS.filter(concept =>
    previous.concepts.has(concept),
  );
  const subjectConcepts: Concept[] =
    inheritedConcepts.length > 0 ? inheritedConcepts : ['weather'];
  const inheritedDays = hasAnyConcept(concepts, DAYS)
    ? []
    : DAYS.filter(day => previous.concepts.has(day));
  return {
    concepts: new Set([...concepts, ...subjectConcepts, ...inheritedDays]),
    mentionedAreas:
      mentionedAreas.length > 0 ? mentionedAreas : previous.mentionedAreas,
  };
}
