export * from './firstAidTopic';
export * from './firstAidTopics';
export * from './metronome';
export * from './searchFirstAid';
