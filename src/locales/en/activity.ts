export const activity = {
  title: 'Activity',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Every minute that you earn or spend shows up here.',
  took: 'took {{duration}}',
  bonus: 'Challenge bonus',
  blockedApps: 'Blocked apps',
  bankFull: 'Bank was full',
  bankLimit: 'The bank holds up to {{minutes}} min',
  bankLimitInline: 'holds up to {{minutes}} min',
  openSession: '{{start}} – now',
};
