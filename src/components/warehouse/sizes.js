// Sizes on warehouse screens, in points. They are used with one hand, so targets are larger.

export const LARGE_TOUCH_SIZE = 52
export const ROW_PHOTO_SIZE = 56
