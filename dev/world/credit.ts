export const SAMPLE_CREDIT = 'Made-up sample world';
