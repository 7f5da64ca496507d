export const DELETE_CONFIRMATION = {
  title: 'Delete this workout?',
  description: 'It’s removed from this phone for good. Your zones stay as they are.',
  confirmLabel: 'Delete',
};
