export const errors = {
  actionTitle: 'That didn’t go through',
  actionMessage: 'Nothing was lost. Check your free storage and retry.',
  loadTitle: 'This didn’t load',
  loadMessage: 'Your data is still on this phone.',
  storageTitle: 'Upfront can’t open your data',
  storageMessage:
    'Nothing was changed or deleted. Check that your phone has free storage, then retry.',
  tooNewTitle: 'Update Upfront to continue',
  tooNewMessage:
    'Your data was saved by a newer version. It is untouched, and opens again after you update.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your minutes and history are safe, and blocking keeps working.',
};
