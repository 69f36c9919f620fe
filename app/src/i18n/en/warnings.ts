export const warnings = {
  title: 'Weather warnings',
  active: 'Active warnings',
  upcoming: 'Upcoming warnings',
  activeUntil: 'until {{time}}',
  loading: 'Checking for warnings…',
  none: 'No warnings',
  noneKnownAt: 'None known at {{time}}',
  staleHint: 'A warning may have been issued since then.',
  unavailable: 'Warnings unavailable',
  unavailableHint:
    'There may be warnings that Farol cannot show. Try again, or check ipma.pt or local radio.',
  incomplete: 'A warning may be missing',
  incompleteHint:
    'Farol could not read part of IPMA’s data for this area. Check ipma.pt.',
};
