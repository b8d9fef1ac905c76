export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };
export const DESKTOP = { viewport: { width: 1100, height: 760 }, isMobile: false, hasTouch: false };
