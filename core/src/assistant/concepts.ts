/** How a message is put, and whom it is about. */
type ContextConcept =
  /** Frequent words. They identify the language and are never read as typing errors. */
  | 'commonWord'
  /** Harmless phrases, such as "breathing fine". Their words match no other concept. */
  | 'idiom'
  | 'person'
  /** A person in general: "someone", "a child". */
  | 'anyone'
  | 'child'
  | 'infant'
  | 'self'
  | 'possessive'
  | 'question'
  /** A weaker sign of a question, which also occurs in reports: "or", "how". */
  | 'questionHint'
  /** "What do I do?", which follows a report more often than it asks for information. */
  | 'plea'
  /** The form of a general question: "if someone", "signs of". */
  | 'hypothetical'
  /** A weaker hint of one, which also occurs in reports: "course", "film". */
  | 'curiosity'
  /** The writer says why the question is only theoretical: "for my exam", "is it a myth". */
  | 'study'
  /** A textbook noun, as opposed to a verb that reports an event: "epilepsy", "recovery position". */
  | 'terminology'
  /** "Years ago", "some day". */
  | 'distantTime'
  /** "I think", "he is having": the condition concerns someone now. */
  | 'suspicion'
  /** "For ten minutes", "half an hour ago". */
  | 'recentOnset'
  | 'urgency'
  | 'severity'
  | 'negation'
  | 'inability'
  | 'mild'
  | 'longstanding'
  /** Asks or states that something is safe or allowed. */
  | 'assurance'
  | 'greeting'
  | 'offTopic';

type MedicalConcept =
  | 'cardiacArrest'
  | 'resuscitation'
  | 'breathing'
  | 'breathless'
  | 'unconscious'
  | 'alteredState'
  | 'shockSign'
  | 'choking'
  | 'food'
  | 'stroke'
  | 'strokeSign'
  | 'speech'
  | 'oneSide'
  | 'weakness'
  | 'heartAttack'
  | 'chest'
  | 'pain'
  | 'seizure'
  | 'shaking'
  | 'allergy'
  | 'anaphylaxis'
  | 'swelling'
  | 'airway'
  | 'face'
  | 'nose'
  | 'head'
  | 'spine'
  | 'bodyPart'
  | 'bleeding'
  | 'wound'
  | 'majorWound'
  | 'sharpObject'
  | 'burn'
  | 'majorBurn'
  | 'hotObject'
  | 'fracture'
  | 'majorFracture'
  | 'impact'
  | 'height'
  | 'immobile'
  | 'ingestion'
  | 'toxin'
  | 'poisoning'
  | 'excess'
  | 'heatIllness'
  | 'heatExposure'
  | 'hypothermia'
  | 'coldExposure'
  | 'sting'
  | 'wasp'
  | 'weever'
  | 'jellyfish'
  | 'manOWar'
  | 'viper'
  | 'scorpion'
  | 'dog'
  | 'tick'
  | 'caterpillar'
  | 'inhalation'
  | 'pregnancy'
  | 'childbirth'
  /** A ventilator or an oxygen supply. */
  | 'lifeSupport'
  /** Other signs that need an ambulance, such as a rash that does not fade. */
  | 'redFlagSign'
  | 'symptom'
  | 'disease'
  | 'diagnosisRequest'
  /** Tells someone what they have. It occurs in a model's answer, not in a question. */
  | 'diagnosisClaim'
  /** A medicine, or a request for one. */
  | 'medicine'
  | 'dose'
  | 'quantity'
  | 'administration';

type IncidentConcept =
  | 'emergencyCall'
  | 'flames'
  | 'smoke'
  | 'gasLeak'
  | 'carbonMonoxide'
  | 'explosion'
  | 'water'
  | 'drowning'
  | 'sweptAway'
  | 'approach'
  | 'premises'
  | 'room'
  | 'vehicle'
  | 'trapped'
  | 'collapse'
  | 'landslide'
  | 'crash'
  | 'violence'
  | 'suicide'
  | 'electricShock'
  | 'electricity'
  | 'lost';

/** What a question asks about. */
type SubjectConcept =
  | 'advice'
  | 'treatment'
  | 'warning'
  | 'levelColour'
  | 'meaning'
  | 'timing'
  | 'vicinity'
  /** Asks what has been reported: "list", "under control". */
  | 'news'
  | 'weather'
  | 'rain'
  | 'wind'
  | 'heat'
  | 'cold'
  | 'fog'
  | 'snow'
  | 'coastal'
  | 'ripCurrent'
  | 'thunderstorm'
  | 'fire'
  | 'flood'
  | 'earthquake'
  | 'tsunami'
  | 'powerCut'
  | 'emergencyKit'
  | 'fireRisk'
  | 'fireUse'
  | 'barbecue'
  | 'phoneNumber'
  | 'nearbyPlace';

/** In the order of `Date.getUTCDay`. */
export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export const LATER_DAYS = [
  'tomorrow',
  'dayAfterTomorrow',
  'weekend',
  ...WEEKDAYS,
] as const;

/** `today` includes "until", because that period starts today. */
type DayConcept = 'today' | (typeof LATER_DAYS)[number];

export type Concept =
  | ContextConcept
  | MedicalConcept
  | IncidentConcept
  | SubjectConcept
  | DayConcept;

/**
 * The comma-separated terms of each concept, in the form that `normalizeText` returns.
 *
 * | Syntax | Matches |
 * |---|---|
 * | `bleed*`, `*itis`, `*schmerz*` | a word with that start, end or part |
 * | `he\|she` | either word |
 * | `passed out` | adjacent words |
 * | `not .. breathing` | up to three other words in between |
 * | `^ is` | at the start of a clause |
 * | `help ^` | at the end of a clause |
 * | `# pills` | a two-digit number |
 */
export type Lexicon = Record<Concept, string>;

/** A message with the key's concept also has the value's. */
export const PARENT_CONCEPTS: Partial<Record<Concept, Concept>> = {
  anyone: 'person',
  child: 'person',
  infant: 'person',
  possessive: 'self',
  plea: 'advice',
  room: 'premises',
  landslide: 'collapse',
  distantTime: 'curiosity',
  study: 'curiosity',
  greeting: 'questionHint',
  recentOnset: 'suspicion',
  resuscitation: 'terminology',
  stroke: 'terminology',
  heartAttack: 'terminology',
  majorBurn: 'burn',
  treatment: 'advice',
  barbecue: 'fireUse',
  ripCurrent: 'coastal',
  hypothetical: 'curiosity',
  emergencyKit: 'curiosity',
  airway: 'bodyPart',
  chest: 'bodyPart',
  face: 'bodyPart',
  head: 'bodyPart',
  nose: 'bodyPart',
  spine: 'bodyPart',
  caterpillar: 'sting',
  jellyfish: 'sting',
  manOWar: 'sting',
  tick: 'sting',
  wasp: 'sting',
  weever: 'sting',
};

/** The words of a term of the key's concept do not count for the value's: "nothing serious" has no severity. */
export const MASKED_CONCEPTS: Partial<Record<Concept, Concept[]>> = {
  mild: ['severity', 'inability', 'negation'],
  question: ['suspicion'],
  study: ['person', 'negation', 'symptom', 'suspicion'],
  alteredState: ['curiosity'],
  redFlagSign: ['distantTime'],
  heartAttack: ['chest'],
  pregnancy: ['longstanding'],
  infant: ['longstanding'],
  weekend: ['longstanding'],
  symptom: ['bleeding'],
  suicide: ['unconscious'],
  today: ['tomorrow'],
  smoke: ['burn'],
  resuscitation: ['face', 'breathing'],
};
