// A photo's scale after a double tap or the zoom button, and the limit of a pinch.
export const STEP_SCALE = 2.5;
export const MAX_SCALE = 4;
