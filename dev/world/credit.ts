export const SAMPLE_CREDIT =
  'Nightpin sample data: the hotels, restaurants and reviews are made up';
