export const references = {
  sources: 'Sources',
  references: 'References',
  undated: 'undated',
  reviewedAt: 'Checked against the sources on {{date}}',
  authorship:
    'An AI model wrote, translated and checked this text. No doctor or other specialist has reviewed it. Instructions from 112 and the authorities come first.',
};
