import type { Localized } from '../../languages';

/** Normalized words that search ignores, separated by spaces. Negations are absent, because "not breathing" depends on them. */
export const STOP_WORDS: Localized = {
  pt: 'a o as os um uma de do da dos das em no na nos nas num numa ao aos por pelo pela para com e ou mas que se me lhe eu ele ela meu minha seu sua esta estou estao foi fui ficou tem tenho ha como quando onde qual fazer faco devo posso pode alguem algo pessoa muito depois apos ate so caso ajuda socorro socorros primeiros tratar',
  en: 'a an the of in on at to by for from with and or but if as that this which it its s i m me my we our you your he she his her they their is are am was were be been has have had got do does did will may should what how when where someone somebody something person very after only else other another every help please first aid treat just',
  nl: 'de het een van in op aan bij door voor naar met uit om te en of maar als dat dit die er ik me mijn we u uw je hij zij ze zijn haar zich is ben was wordt heeft heb hebben wat hoe wanneer waar moet doe doen iemand iets persoon erg heel na tot alleen help hulp eerste ehbo behandelen',
  de: 'der die das den dem des ein eine einen einem einer von vom in im ins an am auf aus bei beim mit zu zum zur fur durch und oder aber wenn es ich mich mir mein meine meinem meinen wir er sie sich sein seine ihr ihre ist sind bin war wurde hat habe haben was wie wann wo tun soll muss mache jemand etwas person sehr nach bis ab nur mehr hilfe erste bitte behandeln',
  fr: 'le la les l un une de du des d a au aux en dans sur par pour avec et ou mais si que qu qui quoi ce c il elle je j me m se s n ne on vous mon ma mes son sa ses est suis sont ete ai ont fait faire dois comment quand quelqu quelque chose personne tres apres cas aide secours premiers traiter',
  es: 'el la los las lo un una de del a al en por para con y e o pero si que se me le te yo mi mis su sus es esta estoy estan fue ha he han tiene tengo hay como cuando donde hacer hago debo puedo alguien algo persona muy tras despues hasta solo caso ayuda auxilios primeros tratar',
};
